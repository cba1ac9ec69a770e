/** Something on this machine is missing or wrong. The message says what was tried and what to do. */
export class SetupError extends Error {
  constructor(whatFailed: string, whatToDo: string) {
    super(`${whatFailed}\n${whatToDo}`);
    this.name = 'SetupError';
  }
}

/** Ends a command that could not start. Only a fault in the code earns a stack trace. */
export function exitOnError(error: unknown): never {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
