declare module 'gs1-barcode-parser-mod' {
  export interface ParsedElement {
    data: string | number | Date;
    /** The characters that `data` was read from. */
    raw: string;
    /** These two are empty where they do not apply. */
    unit: string;
    isoDate: string;
  }

  /** Throws if the text is no GS1 element string. It verifies no check digit. */
  export function parseBarcode(text: string): {
    parsedCodeItems: ParsedElement[];
  };
}
