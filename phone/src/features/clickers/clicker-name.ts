import type { TFunction } from 'i18next';
import type { PairedPupil } from './pairings';

/** A clicker goes by its number in the kit, or else by the id printed on it. */
export function clickerName(clicker: PairedPupil['held'], t: TFunction): string {
  if (!clicker) return t('clickers.none');
  return t('clickers.named', { name: clicker.number ?? clicker.clickerId });
}
