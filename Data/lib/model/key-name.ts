// The mark is part of the stored name, so that every screen, report and older app shows it. "API" needs no translation,
// and it stands first, where a name that is cut short keeps it.

/** The name under which an API key's work appears. */
export function nameOfKey(name: string): string {
  return `API: ${name}`;
}

/** Whether a reader would take this name for an API key's. */
export function isNameOfKey(name: string): boolean {
  return /^API:/i.test(name.normalize('NFKC').replace(/[\s\p{Cf}]/gu, ''));
}
