import type { Config } from '../config/settings';
import type { Telegram } from './telegram';
import { connectTelegram } from './telegram';

/** The outside services. */
export type Clients = { telegram: Telegram };

export function buildClients(config: Config, chatLinkRoot = 'https://t.me'): Clients {
  return { telegram: connectTelegram(config, chatLinkRoot) };
}
