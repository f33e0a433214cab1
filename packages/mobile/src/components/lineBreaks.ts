// Controls where a text may wrap.

const NO_BREAK_SPACE = '\u00A0';

/** Keeps all of `text` on one line. */
export function preventWrapping(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE);
}

/** Keeps the last two words of `text` on one line, such as "7 min". */
export function preventOrphan(text: string): string {
  return text.replace(/ (?=\S+$)/, NO_BREAK_SPACE);
}
