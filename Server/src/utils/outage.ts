/** Node's codes, then PostgreSQL's classes. */
const OUTAGE_CODES =
  /^(E(CONN|HOST|NET)\w+|ETIMEDOUT|EPIPE|EIO|ENOTFOUND|EAI_AGAIN|(08|40|53|57)\w{3}|25P03)$/;

/** The database driver gives its own errors no code. */
const OUTAGE_MESSAGES =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|Client .* is not queryable)/;

/** Whether an error says that the database or the file store is out of reach or busy, and not that we have a bug. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '', message }: NodeJS.ErrnoException = error;
  return OUTAGE_CODES.test(code) || OUTAGE_MESSAGES.test(message);
}
