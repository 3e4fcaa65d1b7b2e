import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server}/test/**/*.test.ts', 'test/contract/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each file runs a server with its own pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
