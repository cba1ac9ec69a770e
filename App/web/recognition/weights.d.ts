/** The addresses of the text reader's weights; see App/vite/recognition.mts. */
declare module 'virtual:reader-weights' {
  export const detector: string;
  export const recogniser: string;
  export const dictionary: string;
}
