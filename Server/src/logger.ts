import { type DestinationStream, type Logger, pino } from 'pino';

import type { Settings } from './settings';

/** Leaves out an error's other fields: PostgreSQL's, for one, can quote a whole row. */
export function serialiseError({
  message,
  code,
  stack,
}: NodeJS.ErrnoException): object {
  return { message, code, stack };
}

/** Writes one JSON object a line, by default to standard output. */
export function createLogger(
  level: Settings['LOG_LEVEL'],
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serialiseError } }, destination);
}
