import './plural-rules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import type { Translation } from './en';
import * as languages from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}

const FALLBACK = 'en';

export const LANGUAGES = Object.entries(languages).map(([code, { languageName }]) => ({
  code,
  name: languageName,
}));

/** The setting if it names a language that we have, else the first such that the device prefers. */
export function chooseLanguage(setting: string, preferred: (string | null)[]): string {
  const isKnown = (code: string | null): boolean => LANGUAGES.some((known) => known.code === code);
  return [setting, ...preferred].find(isKnown) ?? FALLBACK;
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: FALLBACK,
  fallbackLng: FALLBACK,
  initAsync: false,
  resources: Object.fromEntries(
    Object.entries(languages).map(([code, translation]) => [code, { translation }]),
  ),
  // Nothing here is rendered as HTML.
  interpolation: { escapeValue: false },
});
