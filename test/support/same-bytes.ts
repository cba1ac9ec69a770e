/** For `expect.addEqualityTesters`. Left to itself, `toEqual` takes seconds over a photo, a byte at a time. */
export const sameBytes = (a: unknown, b: unknown) =>
  Buffer.isBuffer(a) && Buffer.isBuffer(b) ? a.equals(b) : undefined;
