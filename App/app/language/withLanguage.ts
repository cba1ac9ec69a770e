import { i18n } from '@stowshot/data';

/** For the address of a file that the server puts into words. A browser's own download takes no header from the app. */
export function withLanguage(url: string): string {
  return `${url}${url.includes('?') ? '&' : '?'}language=${i18n.language}`;
}
