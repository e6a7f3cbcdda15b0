import ISO6391 from 'iso-639-1';

export interface Language {
  tag: string;
  englishName: string;
  ownName: string;
}

export const LANGUAGES: Language[] = ISO6391.getLanguages(ISO6391.getAllCodes()).map(
  ({ code, name, nativeName }) => ({
    tag: code,
    englishName: name,
    ownName: nativeName,
  }),
);

/** What its own speakers call it. */
export function languageName(tag: string): string {
  return ISO6391.getNativeName(tag) || tag;
}
