import type { LoginCodeReply, LoginCodeRequest, LoginPollReply } from '@pora/core/model/api';
import type { SQL } from 'drizzle-orm';
import type { Deps } from '../deps';
import { MINUTE_MS } from '@pora/core/time/days';
import { and, eq, gt, isNull, not, or } from 'drizzle-orm';
import { inTransaction } from '../../db/database';
import { loginCodes } from '../../db/schema/accounts';
import { Refusal } from '../../lib/errors';
import { digestOf, newSecret } from '../../lib/secrets';
import { linkChat } from '../bot-link';
import { openAccount } from './open-account';
import { startSession } from './sessions';

const CODE_LIFE_MS = 10 * MINUTE_MS;

type LoginCode = typeof loginCodes.$inferSelect;
type TelegramPerson = { telegramId: number; displayName: string };

export async function issueLoginCode(deps: Deps, request: LoginCodeRequest): Promise<LoginCodeReply> {
  const { language, timeZone, dateOrder, device = 'unknown' } = request;
  const code = newSecret();
  const secret = newSecret();
  const botUrl = await deps.telegram.chatLink(code).catch(() => {
    throw new Refusal(503, 'telegram_unreachable', 'Telegram does not answer');
  });
  const expiresAt = new Date(deps.clock().getTime() + CODE_LIFE_MS).toISOString();
  await deps.db.insert(loginCodes).values({ code, secretDigest: digestOf(secret), language, timeZone, dateOrder, device, expiresAt });
  return { code, secret, botUrl, expiresAt };
}

function isOpen(code: string, now: Date): SQL | undefined {
  return and(eq(loginCodes.code, code), gt(loginCodes.expiresAt, now.toISOString()), not(loginCodes.declined));
}

/** Ties the code to the first account that presents it. Returns nothing for any other account, or a dead code. */
export async function presentLoginCode({ db, clock }: Deps, code: string, telegramId: number): Promise<LoginCode | undefined> {
  const [login] = await db.update(loginCodes)
    .set({ telegramId })
    .where(and(isOpen(code, clock()), not(loginCodes.consumed), or(isNull(loginCodes.telegramId), eq(loginCodes.telegramId, telegramId))))
    .returning();
  return login;
}

/** "Yes, sign in". */
export function confirmLogin(deps: Deps, code: string, person: TelegramPerson): Promise<LoginCode | undefined> {
  const now = deps.clock();
  return inTransaction(deps.db, async (tx) => {
    const [login] = await tx.select().from(loginCodes).where(and(isOpen(code, now), eq(loginCodes.telegramId, person.telegramId))).for('update');
    if (login?.userId === null) {
      const { language, timeZone, dateOrder } = login;
      const userId = await openAccount(tx, { ...person, language, timeZone, dateOrder }, now);
      await linkChat(tx, { userId, chatId: person.telegramId }, now);
      await tx.update(loginCodes).set({ userId }).where(eq(loginCodes.code, code));
    }
    return login;
  });
}

/** "No". */
export async function declineLogin({ db, clock }: Deps, code: string, telegramId: number): Promise<LoginCode | undefined> {
  const [login] = await db.update(loginCodes)
    .set({ declined: true })
    .where(and(isOpen(code, clock()), not(loginCodes.consumed), eq(loginCodes.telegramId, telegramId)))
    .returning();
  return login;
}

/** Gives the token once, and only to the app that holds the code's secret. */
export function pollLogin(deps: Deps, code: string, secret: string): Promise<LoginPollReply> {
  const now = deps.clock();
  return inTransaction(deps.db, async (tx) => {
    const [login] = await tx.select().from(loginCodes).where(eq(loginCodes.code, code)).for('update');
    if (login && login.secretDigest !== digestOf(secret))
      throw new Refusal(403, 'wrong_secret', 'X-Login-Secret does not belong to this code');
    if (login?.declined)
      throw new Refusal(410, 'login_declined', 'Sign-in was declined in Telegram');
    if (!login || login.consumed || login.expiresAt <= now.toISOString())
      throw new Refusal(410, 'link_expired', 'Link expired, try again');
    const { userId, device } = login;
    if (userId === null)
      return { status: 'pending' };
    await tx.update(loginCodes).set({ consumed: true }).where(eq(loginCodes.code, code));
    return { status: 'ok', token: await startSession(tx, { userId, device }, now), userId };
  });
}
