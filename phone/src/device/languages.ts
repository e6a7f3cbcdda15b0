import { getLocales } from 'expo-localization';

export function languages(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}
