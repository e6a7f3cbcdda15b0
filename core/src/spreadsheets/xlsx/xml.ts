import { SaxesParser } from 'saxes';
import { UnreadableFile } from '../unreadable-file';

// Far more than a spreadsheet writes. They keep a small file from filling the memory.
const MAX_DEPTH = 32;
const MAX_DESCENDANTS = 100_000;

export interface XmlElement {
  /** With no namespace prefix, since programs choose their own. */
  name: string;
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

/** Hands over each element of one name in turn, so that the whole document is never a tree. */
export function forEachElement(
  xml: string,
  wanted: string,
  visit: (element: XmlElement) => void,
): void {
  const parser = new SaxesParser();
  const open: XmlElement[] = [];
  let depth = 0;
  let descendants = 0;

  function addText(text: string): void {
    const element = open.at(-1);
    if (element) element.text += text;
  }

  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', (tag) => {
    const parent = open.at(-1);
    descendants = parent ? descendants + 1 : 0;
    if (++depth > MAX_DEPTH || descendants > MAX_DESCENDANTS) {
      throw new UnreadableFile({ code: 'tooLarge' });
    }

    const name = tag.name.slice(tag.name.indexOf(':') + 1);
    if (!parent && name !== wanted) return;
    const element = { name, attributes: tag.attributes, text: '', children: [] };
    parent?.children.push(element);
    open.push(element);
  });
  parser.on('closetag', () => {
    depth--;
    const element = open.pop();
    if (element && open.length === 0) visit(element);
  });
  parser.write(xml).close();
}

/** What is inside an element that a document has at most one of. */
export function listIn(xml: string, name: string): XmlElement[] {
  let items: XmlElement[] = [];
  forEachElement(xml, name, ({ children }) => (items = children));
  return items;
}

export function childOf({ children }: XmlElement, name: string): XmlElement | undefined {
  return children.find((child) => child.name === name);
}
