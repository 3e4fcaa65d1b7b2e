import type { Language } from '@pora/core/model/records';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from '@/translations/en.json';
import ru from '@/translations/ru.json';
import uk from '@/translations/uk.json';
import { deviceLanguage } from './device';
import { values } from './storage/values';

declare module 'i18next' {
  // eslint-disable-next-line ts/consistent-type-definitions -- only an interface merges with the library's
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each in its own language, so that a person can always find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', uk: 'Українська', ru: 'Русский' };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, uk: { translation: uk }, ru: { translation: ru } },
  lng: values.get('language') ?? deviceLanguage(),
  initAsync: false,
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => i18n.language as Language;

export function applyLanguage(language: Language): void {
  values.set('language', language);
  if (language !== i18n.language)
    void i18n.changeLanguage(language);
}
