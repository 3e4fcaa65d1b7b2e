import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';

export function runMessageJobs(_app: FastifyInstance, _deps: Deps): void {}
