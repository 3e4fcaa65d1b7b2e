import type { ErrorReply } from '@pora/core/model/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../lib/errors';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type', 429: 'too_many_requests' };

function asRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal)
    return error;
  if (error.validation) {
    const faults = error.validation.slice(0, 5).map(({ instancePath, message }) =>
      `${instancePath.slice(1).replaceAll('/', '.') || error.validationContext}: ${message}`);
    return new Refusal(400, 'invalid_request', faults.join('; '));
  }
  const status = error.statusCode ?? 500;
  return status < 500 ? new Refusal(status, CODES[status] ?? 'invalid_request', error.message) : undefined;
}

/** Gives every failure the one error shape. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal)
    request.log.error({ err: error, req: request }, 'A request failed');
  const { status, code, message, details } = refusal ?? new Refusal(500, 'server_error', 'Something went wrong on the server');
  reply.status(status).send({ error: { code, message, details } } satisfies ErrorReply);
}
