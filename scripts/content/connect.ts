import { type Draft, type Drafts, includesOf } from './draft';
import { LITURGICAL_HYMNS_ID } from './generated/hymns';
import type { Home } from './homes';

/** Settles what sections know of each other: where links land, what comes next, and badges. */
export function connect(drafts: Drafts, homes: Map<string, Home>): void {
  for (const draft of drafts.values()) {
    for (const block of draft.blocks) {
      const home = block.kind === 'link' && homes.get(block.linkTarget);
      if (home && home.rootId !== block.linkTarget) {
        block.place = { sectionId: home.rootId, rowId: home.rowId };
      }
    }
    if (draft.folder && draft.id !== LITURGICAL_HYMNS_ID) chainTexts(draft, drafts);
    draft.unreviewed = showsUnreviewedWords(draft, drafts);
  }
}

function chainTexts(folder: Draft, drafts: Drafts): void {
  const children = includesOf(folder).flatMap(({ linkTarget }) => drafts.get(linkTarget) ?? []);
  children.forEach((child, index) => {
    if (!child.folder) child.nextId ??= children[index + 1]?.id ?? null;
  });
}

/** Words without a heading of their own put their badge on the heading above them. */
function showsUnreviewedWords(draft: Draft, drafts: Drafts): boolean {
  return (
    draft.unreviewed ||
    includesOf(draft).some(({ linkTarget, inline }) => {
      const included = drafts.get(linkTarget);
      return included && (inline || !included.titles) && showsUnreviewedWords(included, drafts);
    })
  );
}
