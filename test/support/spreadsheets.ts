import { strToU8, zipSync } from 'fflate';

const LINK_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** The `s` of a cell picks one of these. */
export const STYLES = { general: 0, percent: 1, fraction: 2, date: 3, rupees: 4, ownDate: 5 };

const STYLES_XML = `<styleSheet>
  <numFmts>
    <numFmt numFmtId="164" formatCode="&quot;₹&quot;#,##0.00"/>
    <numFmt numFmtId="165" formatCode="m/d"/>
  </numFmts>
  <cellXfs>${[0, 9, 12, 16, 164, 165].map((id) => `<xf numFmtId="${id}"/>`).join('')}</cellXfs>
</styleSheet>`;

export function csv(...lines: string[]) {
  return strToU8(lines.join('\n'));
}

/** A cell is its text, or else its whole XML. */
export function sheetXml(...rows: string[][]) {
  const cellXml = (cell: string) =>
    cell.startsWith('<c') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
  const rowsXml = rows.map((cells) => `<row>${cells.map(cellXml).join('')}</row>`);
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** The parts of a workbook that has these sheets. One that is called Hidden is hidden. */
export function workbookParts(sheets: Record<string, string>, sharedTextsXml = '') {
  const names = Object.keys(sheets);
  const link = (type: string, name: string) =>
    `<Relationship Id="${name}" Type="${LINK_TYPE}/${type}" Target="${name}.xml"/>`;
  const listed = (name: string) =>
    `<sheet name="${name}" r:id="${name}" state="${name === 'Hidden' ? 'hidden' : 'visible'}"/>`;

  return {
    'xl/workbook.xml': `<workbook><sheets>${names.map(listed).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${link('styles', 'styles')}${link('sharedStrings', 'sharedStrings')}
      ${names.map((name) => link('worksheet', name)).join('')}
    </Relationships>`,
    'xl/styles.xml': STYLES_XML,
    'xl/sharedStrings.xml': `<sst>${sharedTextsXml}</sst>`,
    ...Object.fromEntries(names.map((name) => [`xl/${name}.xml`, sheets[name]])),
  };
}

export function zip(parts: Record<string, string>) {
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}

export function xlsx(...rows: string[][]) {
  return zip(workbookParts({ Sheet1: sheetXml(...rows) }));
}
