/** Where the service worker finds the languages and font subsets that this device has used. */
export const LANGUAGE_CACHE = 'stowshot-languages';

/** The id of the element in which the built page lists each language's files. */
export const LANGUAGE_LIST = 'language-files';
