import type { Language } from '@pora/core/model/records';
import type { Logger } from 'pino';
import type { Clients } from '../clients';
import type { Config } from '../config/settings';
import type { ChangeSignals } from '../db/change-signals';
import type { Database } from '../db/database';
import type { Translate } from '../lib/i18n';

/** Everything a service may use. Nothing in the server reads the time but through `clock`. */
export type Deps = Clients & {
  config: Config;
  clock: () => Date;
  log: Logger;
  db: Database;
  signals: ChangeSignals;
  translator: (language: Language) => Translate;
};
