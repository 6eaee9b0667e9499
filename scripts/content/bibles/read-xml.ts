import { Parser } from 'htmlparser2';

import { parseFile } from '../source-files';

/** A text element with its own attributes and those of the elements around it. */
export type XmlText = { attributes: Record<string, string>; text: string };

/** Every element of one name, without the text of its children, which are notes. */
export function readXmlTexts(file: string, element: string): XmlText[] {
  return parseFile(file, (xml) => {
    const found: XmlText[] = [];
    const open: (XmlText & { name: string })[] = [];
    const parser = new Parser(
      {
        onopentag(name, attributes) {
          open.push({ name, attributes: { ...open.at(-1)?.attributes, ...attributes }, text: '' });
        },
        ontext(text) {
          const parent = open.at(-1);
          if (parent?.name === element) parent.text += text;
        },
        onclosetag(name) {
          const closed = open.pop();
          if (closed && name === element) found.push(closed);
        },
      },
      { xmlMode: true },
    );
    // The parser forgives anything, so ask before it closes the open elements itself.
    parser.write(xml);
    if (open.length > 0) throw new Error(`the file ends inside <${open.at(-1)?.name}>`);
    if (found.length === 0) throw new Error(`there is no <${element}> element`);
    return found;
  });
}
