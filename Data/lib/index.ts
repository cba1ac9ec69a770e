export * from './api/backend';
export * from './api/cookie';
export type { Access, Endpoint, Page } from './api/endpoint';
export * from './api/endpoints';
export * from './api/urls';
export { writeCell } from './booking-list/cells';
export { findHeader, type SheetRow } from './booking-list/columns';
export * from './booking-list/new-rows';
export * from './booking-list/read-list';
export * from './brand';
export * from './byte-ranges';
export * from './codes/code-uses';
export * from './codes/scanned-code';
export * from './door';
export * from './drawing/drawing';
export * from './drawing/ink';
export * from './drawing/on-photo';
export * from './drawing/strokes';
export * from './drawing/svg-files';
export * from './limits';
export * from './model/changes';
export * from './model/damage';
export * from './model/expectation';
export { idSchema, instantSchema } from './model/fields';
export * from './model/history';
export * from './model/link';
export * from './model/location';
export * from './model/mail';
export * from './model/master';
export * from './model/organisation';
export * from './model/photo';
export type { Presentation } from './model/presentation';
export * from './model/quantity';
export * from './model/reading';
export * from './model/report';
export * from './model/shared-shipment';
export * from './model/shipment';
export * from './model/step';
export * from './model/summary';
export * from './model/user';
export * from './numbers';
export { lookUp, spellOut } from './open-enum';
export * from './problems';
export * from './quantities/bounds';
export * from './quantities/range';
export * from './quantities/understand';
export * from './rules/backoff';
export * from './rules/checked-numbers';
export * from './rules/checks';
export * from './rules/circumstances';
export * from './rules/claimed-time';
export * from './rules/corrections';
export * from './rules/crossing';
export * from './rules/crossing-settings';
export * from './rules/damage';
export * from './rules/deal-reading';
export * from './rules/door-search';
export * from './rules/expectation-wording';
export * from './rules/expectations';
export * from './rules/expected-values';
export * from './rules/figures';
export * from './rules/file-names';
export * from './rules/fill';
export * from './rules/flags';
export * from './rules/follow-tags';
export * from './rules/history-changes';
export * from './rules/history-wording';
export * from './rules/location';
export * from './rules/masters';
export * from './rules/new-shipment';
export * from './rules/next-container';
export * from './rules/next-step';
export * from './rules/originals-fingerprint';
export * from './rules/permissions';
export * from './rules/photo-filter';
export * from './rules/photo-numbers';
export * from './rules/photo-summary';
export * from './rules/picked-file';
export * from './rules/picture-sizes';
export * from './rules/plates';
export * from './rules/printed-text';
export * from './rules/qr-split';
export * from './rules/ready-made-masters';
export * from './rules/recognised-numbers';
export * from './rules/report-columns';
export * from './rules/reports';
export * from './rules/retake';
export * from './rules/shipment-numbers';
export * from './rules/shipment-steps';
export * from './rules/stop-warnings';
export * from './rules/submit';
export * from './rules/summary';
export * from './rules/tag-mismatches';
export * from './rules/tag-review';
export * from './rules/tag-titles';
export * from './rules/tag-values';
export * from './rules/time-wording';
export * from './rules/uploaded-tags';
export * from './rules/used-seal';
export * from './rules/what-to-read';
export * from './search';
export type { TagValue } from './tag-kinds/kind';
export {
  settingErrors,
  settingsOf,
  withEverySetting,
} from './tag-kinds/settings';
export {
  readSignature,
  type Signature,
  writeSignature,
} from './tag-kinds/signature';
export {
  isKnownKind,
  type KindItem,
  type KnownTagKind,
  TAG_KINDS,
  type TagSettings,
} from './tag-kinds/table';
export * from './text';
export * from './time';
