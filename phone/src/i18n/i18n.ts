import 'intl-pluralrules';
import 'dayjs/locale/hi';
import 'dayjs/locale/kn';
import 'dayjs/locale/ur';
import type { AppLanguage } from '@clicker/core/languages';
import dayjs from 'dayjs';
import { createInstance } from 'i18next';
import en from './en.json';
import hi from './hi.json';
import kn from './kn.json';
import ur from './ur.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const resources: Record<AppLanguage, { translation: object }> = {
  en: { translation: en },
  hi: { translation: hi },
  kn: { translation: kn },
  ur: { translation: ur },
};

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources,
  initAsync: false,
  // Text is drawn as text, never as markup, so escaping would only turn "A & B" into "A &amp; B".
  interpolation: { escapeValue: false },
});

/** Lets a translation say `{{at, date(pattern: D MMM)}}`. */
i18n.services.formatter?.add('date', (at: number, language, { pattern }: { pattern: string }) =>
  dayjs(at)
    .locale(language ?? 'en')
    .format(pattern),
);
