import type { Logger } from 'pino';

import type { Passwords } from './features/accounts/passwords';
import type { Printer } from './features/reports/printer';
import type { FileStore } from './files/file-store';
import type { RateLimits } from './http/rate-limits';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** What features share. The database is not among it: each request is handed the view that it may have. */
export interface Services {
  settings: Settings;
  files: FileStore;
  mailer: Mailer;
  passwords: Passwords;
  printer: Printer;
  logger: Logger;
  limits: RateLimits;
  /** Runs when the server stops, after the last request. */
  onClose(release: () => void | Promise<void>): void;
}
