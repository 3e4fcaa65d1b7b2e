import type { ErrorReply } from '@pora/core/model/api';

/** A refusal meant for the caller. The app translates it by `code`; the message is for other clients. */
export class Refusal extends Error {
  details: ErrorReply['error']['details'];

  constructor(readonly status: number, readonly code: string, message: string) {
    super(message);
  }

  with(details: ErrorReply['error']['details']): this {
    this.details = details;
    return this;
  }
}
