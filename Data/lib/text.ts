/** Characters as a person counts them, not UTF-16 units. */
export function charactersOf(text: string): string[] {
  return Array.from(text);
}

/** One trimmed line: each run of control characters becomes a space. */
export function toPlainLine(text: string): string {
  return text.replace(/\p{Cc}+/gu, ' ').trim();
}

/** A hand scanner can be set to type the kind of code before its content, such as ]C0 for Code 128 (ISO 15424). */
export function withoutScannerPrefix(text: string): string {
  return text.replace(/^(\][a-z]\d\s*)+/i, '');
}

/** What a field holds, once somebody has typed or scanned this into it. */
export function toEnteredLine(text: string): string {
  return withoutScannerPrefix(toPlainLine(text));
}

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
export function isStorable(text: string): boolean {
  return !text.includes('\0') && !/\p{Cs}/u.test(text);
}

/** The text's words with dashes between, which every file system accepts in a name. */
export function toFileName(text: string): string {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '';
}
