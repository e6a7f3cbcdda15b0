import { noteEndpoints } from '@clicker/core/api/notes';
import type { Item } from '@clicker/core/rows/note';
import type { AuthorizedApi } from '../../../api/authorized';

export interface SharedNote {
  title: string;
  items: Item[];
}

export async function fetchNote(
  server: AuthorizedApi,
  code: string,
  after: string | null,
): Promise<SharedNote> {
  const { title, items, next } = await server.call(noteEndpoints.open, { code, after });
  const rest = next === null ? [] : (await fetchNote(server, code, next)).items;
  return { title, items: [...items, ...rest] };
}
