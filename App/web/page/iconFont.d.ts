declare module 'virtual:icon-font' {
  export const base64: string;
}
