const MEGABYTE = 1024 * 1024;

/** Each limit lies well above real use; past it, a request is refused at once. */
export const LIMITS = {
  photoBytes: 50 * MEGABYTE,
  photoPixels: 210_000_000,
  photosPerShipment: 2000,
  pieceBytes: MEGABYTE,
  piecesPerPhoto: 5000,
  /** The photos of one organisation that are arriving in pieces, and their full sizes together. */
  unfinishedUploads: 500,
  unfinishedBytes: 2048 * MEGABYTE,
  tagValueLength: 2000,
  tagsPerRequest: 500,
  expectedValues: 100,
  expectedValueLength: 500,
  ocrTextLength: 20_000,
  mastersInUse: 50,
  customersInUse: 2000,
  contactsPerCustomer: 20,
  sitesInUse: 200,
  /** Members who are not past their last day. Every shared device may list them all. */
  workers: 5000,
  workersAtOnce: 200,
  /** The keys in use in one organisation. */
  apiKeys: 20,
  /** For each API key. */
  keyRequestsPerMinute: 600,
  stepsPerMaster: 100,
  itemsPerStep: 100,
  optionsPerChoice: 50,
  optionLength: 60,
  minPhotosPerStep: 100,
  damageNoteLength: 500,
  damageCount: 99_999,
  /** In characters, which is about a thousand points. */
  drawingLength: 8000,
  referenceLength: 40,
  erasureReasonLength: 200,
  keepYears: 100,
  importRows: 10_000,
  importBytes: 10 * MEGABYTE,
  importColumns: 256,
  /** A workbook's size once it is unpacked. */
  workbookBytes: 50 * MEGABYTE,
  importPreviewRows: 100,
  /** Of drafts, in one request from the app, so that it ends well within a proxy's minute. */
  importUpdates: 1000,
  jsonBodyBytes: MEGABYTE,
  pageRows: 200,
  /** Shipments are counted no further, so that counting takes no longer as the years go by. */
  counted: 1000,
  // Proxies commonly give up on a request after a silent minute.
  feedWaitSeconds: 55,
  feedBehind: 100_000,
  searchLength: 100,
  qrSplitLength: 50,
  linkDays: 365,
  linkMessageLength: 1000,
  reportColumns: 8,
  reportPhotosPerRow: 4,
  webhooks: 10,
  webhookUrlLength: 2000,
  /** From the start of a try to the status of its reply. */
  webhookReplySeconds: 10,
  webhookRetryDays: 3,
  /** A delivery is stored for so long after its last try. */
  webhookKeptDays: 30,
} as const;
