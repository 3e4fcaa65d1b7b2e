export class BotApiError extends Error {
  constructor(readonly code: number, description: string, readonly retryAfter?: number) {
    super(description);
  }
}

export function badRequest(detail: string): BotApiError {
  return new BotApiError(400, `Bad Request: ${detail}`);
}

export function tooManyRequests(seconds: number): BotApiError {
  return new BotApiError(429, `Too Many Requests: retry after ${seconds}`, seconds);
}
