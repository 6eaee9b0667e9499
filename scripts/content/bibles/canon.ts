export const OLD_TESTAMENT: readonly string[] = `
  Gen Exod Lev Num Deut Josh Judg Ruth 1Sam 2Sam 1Kgs 2Kgs 1Chr 2Chr Ezra Neh Esth Job Ps Prov Eccl
  Song Isa Jer Lam Ezek Dan Hos Joel Amos Obad Jonah Mic Nah Hab Zeph Hag Zech Mal`
  .trim()
  .split(/\s+/);

export const NEW_TESTAMENT: readonly string[] = `
  Matt Mark Luke John Acts Rom 1Cor 2Cor Gal Eph Phil Col 1Thess 2Thess 1Tim 2Tim Titus Phlm Heb Jas
  1Pet 2Pet 1John 2John 3John Jude Rev`
  .trim()
  .split(/\s+/);

/** The 66 books in the order by which the editions number them. */
export const NUMBERED_BOOKS: readonly string[] = [...OLD_TESTAMENT, ...NEW_TESTAMENT];
