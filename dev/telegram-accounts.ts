import type { Deps } from '../server/src/services/deps';
import type { TelegramStandIn } from './telegram/stand-in';
import { findChatUser } from '../server/src/services/bot-link';
import { writePlanner } from '../server/src/services/sync/write-planner';
import { sampleEdits } from './sample-account';

export const SAMPLE_ACCOUNT = { id: 5_000_000_001, first_name: 'Sample account' };
const ACCOUNTS = [SAMPLE_ACCOUNT, { id: 5_000_000_002, first_name: 'Empty account' }, { id: 5_000_000_003, first_name: 'Another empty account' }];

/** Gives the stand-in its accounts. The sample one is filled when it first signs in; deleted, it stays empty until the next run. */
export async function addAccounts(telegram: TelegramStandIn, deps: Deps): Promise<void> {
  // The stand-in forgets its chats when it stops, but an account that has signed in has pressed Start.
  for (const account of ACCOUNTS)
    telegram.chatWith(account).started = await findChatUser(deps.db, account.id) !== undefined;
  if (telegram.chatWith(SAMPLE_ACCOUNT).started)
    return;

  // The bot answers "Yes, sign in" as soon as it has made the user, whose zone is known only from then on.
  telegram.intercept = async ({ method }) => {
    const user = method === 'answerCallbackQuery' && await findChatUser(deps.db, SAMPLE_ACCOUNT.id);
    if (user) {
      telegram.intercept = undefined;
      await writePlanner(deps, user.id, async ({ commit, load, now }) => commit(sampleEdits(await load(), now)));
    }
  };
}
