import type {
  Barcode,
  TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

export const CODE_FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'data-matrix',
  'pdf-417',
  'code-128',
  'code-39',
  'ean-13',
  'itf',
];

/** The distinct contents. A code that holds no text has no `rawValue`. */
export function contentsOf(codes: Barcode[]): string[] {
  return [...new Set(codes.flatMap(code => code.rawValue || []))];
}
