/** How a browser, a file system, iOS and SQLite say that there is no room. async-storage passes on only the words. */
const NO_ROOM =
  /quota|not enough space|ENOSPC|no space left|NSCocoaErrorDomain:640|disk is full/i;

export function isLackOfRoom(failure: unknown): boolean {
  const { name, code, message } = Object(failure) as Record<string, unknown>;
  return NO_ROOM.test([name, code, message].join(' '));
}
