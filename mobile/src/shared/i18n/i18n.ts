import type { Language } from '@sivitas/contract';
import { createInstance, type i18n as I18n } from 'i18next';
import * as areas from './locales';

type Translations = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translations };
  }
}

/** Older Android versions report Indonesian as `in`. */
export function getLocaleLanguage(locale: string): Language {
  return /^(id|in)([-_]|$)/.test(locale) ? 'id' : 'en';
}

export function createI18n(language: Language): I18n {
  const translation = Object.fromEntries(
    Object.entries(areas).map(([area, texts]) => [area, texts[language]]),
  );
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation } },
    // React renders values as text, so HTML escaping would corrupt names such as Nur'aini.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
