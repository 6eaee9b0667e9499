/** A fault in a content or source file: its message names the file and is shown without a stack. */
export class ContentError extends Error {}
