import type { Language } from '@pora/core/model/records';
import type { TFunction } from 'i18next';
import { LANGUAGES } from '@pora/core/model/records';
import { createInstance } from 'i18next';
import { resources } from '../translations';
import { escapeHtml } from './html';

declare module 'i18next' {
  // eslint-disable-next-line ts/consistent-type-definitions -- only an interface merges with the library's
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

/** Its strings are Telegram HTML, and the values put into them are escaped. */
export type Translate = TFunction;

export function createTranslator(): (language: Language) => Translate {
  const i18n = createInstance();
  void i18n.init({ resources, initAsync: false, fallbackLng: 'en', interpolation: { escape: escapeHtml } });
  return language => i18n.getFixedT(language);
}

/** For someone who has no account yet, from the language of their Telegram app. */
export function languageFromTag(tag: string | undefined): Language {
  return LANGUAGES.find(language => language === tag?.slice(0, 2)) ?? 'en';
}
