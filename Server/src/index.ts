export { openFolderStore } from './files/folder-store';
export { openFileStore } from './files/open-file-store';
export { builtWebsite } from './http/website';
export { createLogger } from './logger';
export { createSmtpMailer } from './mail/mailer';
export { readSettings, SettingError } from './settings';
export {
  type RunningServer,
  type ServerParts,
  startServer,
} from './start-server';
