/** Where the service worker looks for a file that its own version lacks. */
export const EARLIER_FILES = 'stowshot-earlier-files';
