import type { Language } from '@pora/core/model/records';
import type { User } from 'grammy/types';
import type { Translate } from '../lib/i18n';
import type { Deps } from '../services/deps';
import type { PrivateChats } from './private-chats';
import { InlineKeyboard } from 'grammy';
import { languageFromTag } from '../lib/i18n';
import { confirmLogin, declineLogin, presentLoginCode } from '../services/auth/login-codes';
import { findChatUser, setLinkActive } from '../services/bot-link';

export function handleSignIn(chats: PrivateChats, deps: Deps): void {
  /** An account's own language comes first, then the one picked on the Welcome screen, then Telegram's. */
  async function translatorFor(from: User, picked?: Language): Promise<Translate> {
    const user = await findChatUser(deps.db, from.id);
    return deps.translator(user?.language ?? picked ?? languageFromTag(from.language_code));
  }

  chats.command('start', async (context) => {
    const { from, match: code } = context;
    const user = await setLinkActive(deps, from.id, true);
    const login = code ? await presentLoginCode(deps, code, from.id) : undefined;
    const t = await translatorFor(from, login?.language);
    if (login) {
      await context.reply(t('signIn.question', { device: t(`signIn.device.${login.device}`) }), {
        parse_mode: 'HTML',
        reply_markup: new InlineKeyboard().text(t('signIn.yes'), `login:yes:${code}`).text(t('signIn.no'), `login:no:${code}`),
      });
      return;
    }
    const greeting = user ? t('signIn.active') : t('signIn.stranger', { url: deps.config.PUBLIC_URL });
    await context.reply(code ? t('signIn.expired') : greeting, { parse_mode: 'HTML' });
  });

  chats.callbackQuery(/^login:(yes|no):([\w-]{32})$/, async (context) => {
    const { from, match: [, answer, code = ''] } = context;
    const displayName = [from.first_name, from.last_name].filter(Boolean).join(' ');
    const login = answer === 'yes'
      ? await confirmLogin(deps, code, { telegramId: from.id, displayName })
      : await declineLogin(deps, code, from.id);
    const t = await translatorFor(from, login?.language);
    const outcome = answer === 'yes' ? t('signIn.confirmed') : t('signIn.declined');
    await context.answerCallbackQuery();
    await context.editMessageText(login ? outcome : t('signIn.expired'), { parse_mode: 'HTML' });
  });
}
