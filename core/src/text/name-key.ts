const SPACES_AND_JOINERS = /[\s\p{Cf}]/gu;

/** Equal for two spellings of a name that differ only in case, spacing or Unicode form. */
export function nameKey(name: string): string {
  return name.replace(SPACES_AND_JOINERS, '').normalize('NFKC').toLowerCase();
}
