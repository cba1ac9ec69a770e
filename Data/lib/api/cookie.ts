/**
 * The website's refresh token travels in two cookies. Its head is HttpOnly, so that no script can read the token.
 * Its tail is not, so that a page can spoil the token when someone signs out without a connection.
 */
export const SESSION_COOKIES = {
  head: 'stowshot_session',
  tail: 'stowshot_session_tail',
  path: '/api',
} as const;

/** The website sets this on a file's path just before it has the browser download that file. */
export const DOWNLOAD_COOKIE = 'stowshot_download';
