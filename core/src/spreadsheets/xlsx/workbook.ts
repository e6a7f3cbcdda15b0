import { allDifferent } from '../../rows/fields';
import type { FileBytes } from '../file-bytes';
import { MAX_XLSX_ROWS } from '../limits';
import type { RawRow } from '../raw-row';
import { UnreadableFile } from '../unreadable-file';
import type { Lookups } from './cells';
import { readNumberFormats } from './number-formats';
import { openParts, type ReadPart } from './parts';
import { richTextOf } from './texts';
import { readRows } from './worksheet';
import { forEachElement, listIn } from './xml';

export interface Worksheet {
  name: string;
  rows: RawRow[];
}

/** Where a workbook keeps one of its parts. */
interface Link {
  type: string;
  path: string;
}

/**
 * The sheets that are not hidden. The parts are read here, and not by read-excel-file, because that
 * drops number formats, so that 50% and 1/2 both become 0.5, and sets no limit on inflating.
 */
export function readWorksheets(file: FileBytes): Worksheet[] {
  try {
    return worksheetsIn(openParts(file));
  } catch (cause) {
    // The zip and XML parsers throw plain errors at whatever they cannot read.
    throw cause instanceof UnreadableFile
      ? cause
      : new UnreadableFile({ code: 'damaged' }, { cause });
  }
}

function worksheetsIn(readPart: ReadPart): Worksheet[] {
  const workbookXml = readPart('xl/workbook.xml');
  if (workbookXml === undefined) throw new UnreadableFile({ code: 'wrongKind' });

  const links = readLinks(readPart('xl/_rels/workbook.xml.rels') ?? '');
  const sheets = listIn(workbookXml, 'sheets')
    .filter(({ attributes: { state = 'visible' } }) => state === 'visible')
    .map(({ attributes }) => {
      const linkId = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
      return { name: attributes.name ?? '', path: links.get(linkId ?? '')?.path ?? '' };
    });
  // A part that was read many times over would get round the limit on size.
  if (!allDifferent(sheets.map(({ path }) => path))) throw new UnreadableFile({ code: 'damaged' });

  const lookups = readLookups([...links.values()], readPart);
  let rowsLeft = MAX_XLSX_ROWS;
  return sheets.map(({ name, path }) => {
    const rows = readRows(readPart(path) ?? '', lookups, rowsLeft);
    rowsLeft -= rows.length;
    return { name, rows };
  });
}

function readLinks(xml: string): Map<string, Link> {
  return new Map(
    listIn(xml, 'Relationships').map(({ attributes: { Id = '', Type = '', Target = '' } }) => [
      Id,
      { type: Type, path: Target.startsWith('/') ? Target.slice(1) : `xl/${Target}` },
    ]),
  );
}

function readLookups(links: Link[], readPart: ReadPart): Lookups {
  function readLinked(kind: string): string | undefined {
    const link = links.find(({ type }) => type.endsWith(`/${kind}`));
    return link && readPart(link.path);
  }

  const sharedTexts: string[] = [];
  const textsXml = readLinked('sharedStrings');
  if (textsXml) forEachElement(textsXml, 'si', (item) => sharedTexts.push(richTextOf(item)));

  const stylesXml = readLinked('styles');
  return { sharedTexts, numberFormats: stylesXml ? readNumberFormats(stylesXml) : [] };
}
