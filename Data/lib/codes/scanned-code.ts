/** A code as a device's camera has read it. */
export interface ScannedCode {
  /** `matrix` is Data Matrix and PDF417. `linear` is every barcode of plain bars. */
  symbology: 'qr' | 'matrix' | 'linear';
  /** The reader saw the leading FNC1 with which a code declares itself a GS1 label. */
  gs1: boolean;
  /** Without that FNC1. Any later one is the character GS. */
  text: string;
}

/** Each content once. Of a QR code and a barcode that say the same, the barcode stays, since it is never cut up. */
export function distinctCodes(codes: readonly ScannedCode[]): ScannedCode[] {
  const byText = new Map<string, ScannedCode>();
  for (const code of codes)
    if (code.symbology !== 'qr' || !byText.has(code.text))
      byText.set(code.text, code);
  return [...byText.values()];
}
