export const scanCodesInImageAsync = jest.fn();

export const createBarcodeScanner = () => ({
  scanCodesInImageAsync,
  dispose() {},
});

/** The camera double calls the output's `onBarcodeScanned`. */
export const useBarcodeScannerOutput = options => options;
