import 'intl-pluralrules';
import dayjs from 'dayjs';
import { createInstance } from 'i18next';
import en from './en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Text is drawn as text, never as markup, so escaping would only turn "A & B" into "A &amp; B".
  interpolation: { escapeValue: false },
});

/** Lets a translation say `{{at, date(pattern: D MMM)}}`. */
i18n.services.formatter?.add('date', (at: number, _language, { pattern }: { pattern: string }) =>
  dayjs(at).format(pattern),
);
