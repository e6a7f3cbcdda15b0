export const TEMPLATE_LANGUAGES = ['en', 'hi'] as const;
export type TemplateLanguage = (typeof TEMPLATE_LANGUAGES)[number];

export type Bilingual = Record<TemplateLanguage, string>;

/** A plain string, such as a line of working, is the same in every language. */
export type Wording = Bilingual | string;

export function inLanguage(wording: Wording, language: TemplateLanguage): string {
  return typeof wording === 'string' ? wording : wording[language];
}
