const LONGEST_PARAGRAPH = 600;

/** Where to break, best first: after a sentence, after a clause, between words. */
const BREAKS = [/(?<=[.؟!]) (?![.،")]|[آأا]مين)/, /(?<=[،؛:]) /, / /];

/** Splits a long paragraph into parts of similar length. */
export function splitParagraph(text: string, breaks: RegExp[] = BREAKS): string[] {
  const [best, ...others] = breaks;
  if (text.length <= LONGEST_PARAGRAPH || !best) return [text];
  const evenLength = text.length / Math.ceil(text.length / LONGEST_PARAGRAPH);
  const paragraphs: string[] = [];
  for (const piece of text.split(best).flatMap((part) => splitParagraph(part, others))) {
    const last = paragraphs.at(-1);
    if (last && last.length < evenLength && last.length + piece.length < LONGEST_PARAGRAPH) {
      paragraphs[paragraphs.length - 1] = `${last} ${piece}`;
    } else {
      paragraphs.push(piece);
    }
  }
  return paragraphs;
}
