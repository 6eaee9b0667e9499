/** Receives one line of progress or one warning. */
export type Log = (line: string) => void;
