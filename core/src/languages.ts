/** Those of the interface and its mails. Questions may be in any. */
export const APP_LANGUAGES = ['en', 'hi', 'kn', 'ur'] as const;

export type AppLanguage = (typeof APP_LANGUAGES)[number];

/** The first of these tags that the app speaks, or else English. */
export function appLanguageAmong(tags: readonly string[]): AppLanguage {
  const spoken = tags.flatMap((tag) => APP_LANGUAGES.filter((own) => own === tag.split('-')[0]));
  return spoken[0] ?? 'en';
}
