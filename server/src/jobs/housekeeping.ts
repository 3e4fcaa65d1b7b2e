import type { FastifyInstance } from 'fastify';
import type { Deps } from '../services/deps';

export function runHousekeeping(_app: FastifyInstance, _deps: Deps): void {}
