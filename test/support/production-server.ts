import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import process from 'node:process';
import { until } from './until';
import { World } from './world';

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** A world whose server is the built one (`npm run build`), in a process of its own and on the real clock. */
export class ProductionWorld extends World {
  process: ReturnType<typeof spawn>;

  constructor(env: Record<string, string> = {}) {
    super({ now: new Date(), env });
  }

  /** The server's peak so far in MiB, which only Linux tells. */
  get peakMemory() {
    return process.platform === 'linux' ? Number(/VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${this.process.pid}/status`, 'utf8'))[1]) / 1024 : undefined;
  }

  override async startServer() {
    this.url ||= `http://127.0.0.1:${await freePort()}`;
    this.process = spawn(process.execPath, ['server/dist/index.js'], {
      env: { LOG_LEVEL: 'error', ...this.env, PUBLIC_URL: this.url, PORT: new URL(this.url).port },
      stdio: 'inherit',
    });
    await until(() => fetch(`${this.url}/health`).then(reply => reply.ok, () => false), 60_000);
  }

  override async stopServer() {
    if (this.process.kill())
      await once(this.process, 'exit');
  }
}
