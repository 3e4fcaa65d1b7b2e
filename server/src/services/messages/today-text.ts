import type { Deps } from '../deps';
import { userOf } from '@pora/core/model/planner';
import { writePlanner } from '../sync/write-planner';
import { reportOnDay } from './day-report';
import { digestText } from './digest-text';
import { wordingFor } from './wording';

/** The morning digest as of now, in Telegram's HTML. On an empty day it says so. */
export function todayText(deps: Deps, userId: string): Promise<string> {
  return writePlanner(deps, userId, async ({ tx, now, load }) => {
    const user = userOf(await load());
    const wording = wordingFor(deps, user, now);
    return digestText(wording, 'morningDigest', await reportOnDay(tx, user, wording.now));
  });
}
