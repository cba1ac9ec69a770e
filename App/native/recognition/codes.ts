import type {
  Barcode,
  BarcodeFormat,
  TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

import { distinctCodes, type ScannedCode } from '@stowshot/data';

export const CODE_FORMATS: TargetBarcodeFormat[] = [
  'qr-code',
  'data-matrix',
  'pdf-417',
  'code-128',
  'code-39',
  'ean-13',
  'itf',
];

const NOT_LINEAR: Partial<Record<BarcodeFormat, ScannedCode['symbology']>> = {
  'qr-code': 'qr',
  'data-matrix': 'matrix',
  'pdf-417': 'matrix',
};

/** ML Kit has no flag for GS1. It writes the leading FNC1 into the value: as ]C1 in Code 128, as GS in Data Matrix. */
const LEADING_FNC1 = [']C1', '\x1d'];

export function toScannedCodes(codes: Barcode[]): ScannedCode[] {
  return distinctCodes(
    // A code that holds no text has no `rawValue`.
    codes.flatMap(({ format, rawValue = '' }) => {
      const fnc1 = LEADING_FNC1.find(start => rawValue.startsWith(start));
      const text = rawValue.slice(fnc1?.length);
      const symbology = NOT_LINEAR[format] ?? 'linear';
      return text ? { symbology, gs1: !!fnc1, text } : [];
    }),
  );
}
