import type { Config } from '../config/settings';
import type { Ai } from './ai';
import type { Mailer } from './mailer';
import type { ModelServer } from './model-server';
import type { Telegram } from './telegram';
import type { Transcriber } from './transcriber';
import { connectAi } from './ai';
import { connectMailer } from './mailer';
import { connectTelegram } from './telegram';
import { connectTranscriber } from './transcriber';

/** The outside services. One that the settings do not name is absent. */
export type Clients = { telegram: Telegram; mailer?: Mailer; ai?: Ai; transcriber?: Transcriber };

export function buildClients(config: Config, chatLinkRoot = 'https://t.me'): Clients {
  function onModelServer<Client>(prefix: 'AI' | 'TRANSCRIBE', connect: (server: ModelServer) => Client): Client | undefined {
    const baseUrl = config[`${prefix}_BASE_URL`];
    const model = config[`${prefix}_MODEL`];
    return baseUrl && model ? connect({ baseUrl, model, apiKey: config[`${prefix}_API_KEY`], timeoutSeconds: config.MODEL_TIMEOUT_SECONDS }) : undefined;
  }
  return {
    telegram: connectTelegram(config, chatLinkRoot),
    mailer: config.SMTP_URL ? connectMailer(config.SMTP_URL, config.MAIL_FROM) : undefined,
    ai: onModelServer('AI', connectAi),
    transcriber: onModelServer('TRANSCRIBE', connectTranscriber),
  };
}
