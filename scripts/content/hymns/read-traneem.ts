import path from 'node:path';

import { Parser } from 'htmlparser2';

import { listFiles, parseFile } from '../source-files';
import { tidySpaces } from '../sources/tidy-spaces';
import { CopyFinder } from './copy-finder';
import type { Hymn, ImportedHymn, Stanza } from './imported-hymn';
import { tidyLines } from './tidy-lines';
import { withSlugs } from './with-slugs';

/** Each role's label, and the names of the `<meta>` elements that hold it. */
const ROLES: Record<string, RegExp> = {
  كلمات: /^auth[oe]r$/i,
  ترجمة: /^translator$/i,
  ألحان: /^composer$/i,
};

/** The verse number, or the mark of the chorus, that is typed before a stanza's words. */
const LABEL = /^(?:(\d+)|(ق(?= ?[.:])|قرار(?=[\s.:]|$)))[\s.:_–-]*/;

/** `division` is the class of a `<div>` that opened since the last paragraph, such as `v1`. */
type Paragraph = { division: string | undefined; text: string };

export function readTraneem(folder: string): ImportedHymn[] {
  const root = path.join(folder, 'PreHtml-Taraneem');
  const hymns = listFiles(root, '.html').map((name) => parseFile(path.join(root, name), parseHymn));
  // Of several copies the first is kept, which should be the one with the fullest credits.
  hymns.sort((a, b) => (b.credits?.length ?? 0) - (a.credits?.length ?? 0));
  const copies = new CopyFinder();
  const originals: ImportedHymn[] = [];
  for (const hymn of withSlugs(hymns)) {
    if (copies.knows(hymn)) continue;
    copies.add(hymn);
    originals.push(hymn);
  }
  return originals;
}

function parseHymn(html: string): Hymn {
  const title = { text: '' };
  const metas: Record<string, string>[] = [];
  const paragraphs: Paragraph[] = [];
  let division: string | undefined;
  let open: { text: string } | undefined;

  // The nesting is broken in many files, so only the order of the tags is trusted.
  new Parser({
    onopentag(tag, attributes) {
      if (tag === 'title') open = title;
      if (tag === 'div' && /^[vc]\d/.test(attributes.class ?? '')) division = attributes.class;
      if (tag === 'meta') metas.push(attributes);
      if (tag === 'br' && open) open.text += '\n';
      // A raised number says how often a line is sung.
      if (tag === 'sup' && open) open.text += ' ×';
      if (tag === 'p') {
        const paragraph = { division, text: '' };
        paragraphs.push(paragraph);
        open = paragraph;
        division = undefined;
      }
    },
    ontext(text) {
      if (open) open.text += text.replaceAll('\n', ' ');
    },
    onclosetag(tag) {
      if (tag === 'title' || tag === 'p') open = undefined;
    },
  }).end(html);

  const stanzas = stanzasOf(paragraphs);
  if (!title.text.trim() || stanzas.length === 0) throw new Error('a hymn needs a title and words');
  return { title: tidySpaces(title.text), credits: creditsOf(metas), stanzas };
}

function creditsOf(metas: Record<string, string>[]): string | null {
  const credits = Object.entries(ROLES).flatMap(([label, role]) => {
    const people = metas
      .filter(({ name = '' }) => role.test(name))
      .map(({ content = '' }) => tidySpaces(content))
      .filter(Boolean);
    return people.length > 0 ? [`${label}: ${people.join('، ')}`] : [];
  });
  return credits.join(' - ') || null;
}

/** A paragraph without a division or a label of its own is a further slide of the same stanza. */
function stanzasOf(paragraphs: Paragraph[]): Stanza[] {
  const stanzas: Stanza[] = [];
  for (const paragraph of paragraphs) {
    const { division } = paragraph;
    const lines = tidyLines(paragraph.text);
    const [label = '', number, chorusMark] = LABEL.exec(lines) ?? [];
    const text = lines.slice(label.length);
    const previous = stanzas.at(-1);
    if (previous && !division && !label) {
      previous.text = tidyLines(`${previous.text}\n${text}`);
    } else if (chorusMark || division?.startsWith('c')) {
      stanzas.push({ kind: 'chorus', number: null, text });
    } else {
      const given = /^v(\d+)a?$/.exec(division ?? '')?.[1];
      stanzas.push({ kind: 'verse', number: Number(number ?? given) || null, text });
    }
  }
  return stanzas.filter(({ text }) => text);
}
