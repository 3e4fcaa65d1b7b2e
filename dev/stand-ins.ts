import { AssistantStandIn } from './assistant/stand-in';
import { MailStandIn } from './mail/stand-in';
import { TelegramStandIn } from './telegram/stand-in';

type Env = Record<string, string | undefined>;
type StandIns = { telegram?: TelegramStandIn; mail?: MailStandIn; assistant?: AssistantStandIn; env: Env };

/** Starts a stand-in for each service that `given` does not name, and returns the settings with theirs added. */
export async function startStandIns(given: Env, pagePorts: { telegram?: number; mail?: number } = {}): Promise<StandIns> {
  const telegram = given.TELEGRAM_BOT_TOKEN ? undefined : await new TelegramStandIn().listen(pagePorts.telegram);
  const mail = given.SMTP_URL ? undefined : await new MailStandIn().listen(pagePorts.mail);
  const assistant = given.AI_BASE_URL && given.TRANSCRIBE_BASE_URL ? undefined : await new AssistantStandIn().listen();
  const env = {
    ...given,
    ...telegram && { TELEGRAM_BOT_TOKEN: telegram.token, TELEGRAM_API_ROOT: telegram.url },
    ...mail?.env,
    ...!given.AI_BASE_URL && assistant?.aiEnv,
    ...!given.TRANSCRIBE_BASE_URL && assistant?.transcribeEnv,
  };
  return { telegram, mail, assistant, env };
}
