// All that features may use of this layer.
export type { Stamp } from './clock/stamp';
export type { ListedPhoto } from './compactPages';
export type { Connection, CreateBackend } from './connection';
export { actingAs } from './crew/actingAs';
export { lock, noteActivity } from './crew/lock';
export { selectIsLocked, selectUser } from './crew/selectors';
export * from './hooks/useBackend';
export * from './hooks/useClocks';
export * from './hooks/useDirectory';
export * from './hooks/useImageAttempt';
export * from './hooks/useNames';
export * from './hooks/useNow';
export * from './hooks/useOutage';
export * from './hooks/useOutbox';
export * from './hooks/usePhotos';
export * from './hooks/usePicture';
export * from './hooks/useRecords';
export * from './hooks/useServerData';
export * from './hooks/useSession';
export * from './hooks/useShipment';
export * from './hooks/useShipmentCounts';
export * from './hooks/useShipmentList';
export * from './hooks/useShipmentSteps';
export * from './language/selectors';
export {
  deviceLanguageChosen,
  pinAsked,
  workerLanguagesChosen,
} from './language/slice';
export { selectPhotos, selectPhotosOf, selectSuccessor } from './local/photos';
export {
  selectFrozenSteps,
  selectShipments,
  selectStepsOf,
} from './local/shipments';
export { selectSignatures } from './local/signatures';
export { authorOf, type Entry, type Owner } from './operation/entry';
export type { LocalPhoto, LocalShipment } from './operation/localRecords';
export type { Names } from './operation/names';
export { isUpload, type Retake, type Upload } from './operation/upload';
export { isMail, type MailLink } from './operations/mailLink';
export { isRetakeNotice } from './operations/retakeNotice';
export { isDrawing } from './operations/setDrawing';
export { isSigning } from './operations/tagPhoto';
export * from './outbox/attentionActions';
export { keepPhoto } from './outbox/keepPhoto';
export { operationOf, refusalInWords } from './outbox/operationOf';
export { perform } from './outbox/perform';
export * from './outbox/selectors';
export { type SavedWork, saveToDevice } from './rescue/saveToDevice';
export { selectSavableUploads, selectUnsentPhoto } from './rescue/unsentPhotos';
export { enterOrganisation, signOut, startSession } from './session/actions';
export { resetBegun, serverChosen } from './session/slice';
export { aheadOfQueue } from './sync/aheadOfQueue';
export { allPages } from './sync/allPages';
export type { LogLine } from './sync/log';
export { pullShipment } from './sync/pullShipment';
export { retryRequested } from './sync/slice';
export { SyncManager } from './sync/SyncManager';
