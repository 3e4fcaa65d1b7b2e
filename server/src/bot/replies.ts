import type { Transformer } from 'grammy';
import { pause } from '../lib/pause';

/** The action behind the reply has been taken, and the user has nothing more to see. */
const HARMLESS = /message is not modified|query is too old|message to edit not found|message can't be edited/;
const RETRIES = 5;
const LONGEST_WAIT_SECONDS = 30;

/** Lets every handler ignore a 429 and the errors that mean nothing. Reminders have their own rules, and bypass it. */
export function forgivingReplies(closing: AbortSignal): Transformer {
  return async (send, ...call) => {
    for (let retry = 0; ; retry++) {
      const reply = await send(...call);
      if (reply.ok)
        return reply;
      if (HARMLESS.test(reply.description))
        return { ok: true, result: true as never };
      const seconds = reply.parameters?.retry_after ?? Infinity;
      if (retry === RETRIES || seconds > LONGEST_WAIT_SECONDS || closing.aborted)
        return reply;
      await pause(seconds, closing);
    }
  };
}
