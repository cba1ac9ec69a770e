import type { EndpointName } from '@stowshot/data';

const DAMAGE_SEEN = '`was` is `{ note, type?, count? }`, or null for no mark.';
const DRAWING_SEEN = '`was` is the drawing, or null for none.';
const READING =
  'A number or door value that was not read is null. `unsure` lists the kinds that seem to be there but could not be read with confidence. With `door` among `kinds`, the reply has `door`, and `doorFindings` has the region of each of its values.';
const CUSTOMER_TIE =
  'Only a viewer can have a `customerId`, and then has no home site. Left out, it stays as it was, even in another invitation to the same address. Any other role is refused unless `customerId: null` comes with it.';
const MAILED_CODE =
  'The reply is the same whether or not the address has an account. The mailed link holds `code=`.';
const ITEM_SETTINGS =
  'An item’s setting that you leave out stays as it is, null clears it, and one of another kind is dropped. A number’s `min` and `max` are a number, or the `{ tagItemId }` of another that measures the same thing. With `doorWeight`, its `unit` must be kg, lb or t. With `ownName`, the app fills in a signature’s name.';
const MAIL_STATUS =
  '`mailReason` is the mail server’s reply, `unreachable` if it gave none, `too_many` past the limit of Mail on Submit, or `ended` if the link ended first.';

/**
 * What a route's summary and schemas cannot say, as paragraphs of Markdown for /api/openapi.json. They are not in the
 * endpoint table, because every device downloads that.
 */
export const ROUTE_NOTES: Partial<Record<EndpointName, string[]>> = {
  signUp: [MAILED_CODE],
  requestReset: [MAILED_CODE],
  confirmSignUp: ['An invitation’s code also joins its organisation.'],
  describeCode: ['The refusal of an accepted invitation has `accepted: true`.'],
  signIn: [
    'A removed member can sign in, with `orgId: null`, and join another organisation.',
    'A reply with tokens also sets two SameSite cookies for the website, one of them HttpOnly. Together they hold the refresh token, and are accepted only for file downloads, refresh and sign-out. The website deletes the other one to sign out without a connection.',
  ],
  refresh: [
    'So that a lost reply signs nobody out, the old refresh token works until the new tokens are first used, and for at most 30 seconds after that.',
    'A shared device that the database has no record of gets 401 with `unknownSession`. A revoked one never does.',
  ],
  updateMe: ['`mailOnException` is for admins.'],
  enterOrganisation: [
    'Give `name`, `inviteCode` or `invitingOrgId`. The same token goes on working.',
  ],
  leaveOrganisation: ['It ends all other sign-ins.'],
  listPeople: ['API keys with an operator’s rights are listed too.'],
  inviteUser: ['It replaces any earlier one to that address.', CUSTOMER_TIE],
  updateUser: [
    CUSTOMER_TIE,
    '`displayName`, `language` and `lastDay` are only for people without e-mail, whose role cannot change. Someone who stops being an admin loses the invitations that they sent.',
  ],
  listInvitations: [MAIL_STATUS],
  resendInvitation: ['The earlier code ends, and you become `invitedBy`.'],

  listDevices: ['One that has ended is listed for 30 days.'],
  createDevice: [
    'The code lasts 15 minutes. The same `id` again replaces an unused one.',
  ],
  revokeDevice: ['Its requests then get 401 `device_revoked`, held ones too.'],
  enrolDevice: [
    'After a lost reply, send the same random `attemptId`.',
    'A device reads as an operator does. Each of its writes names someone who has unlocked it, in `On-Behalf-Of` or an upload’s `takenBy`, or gets 403 `worker_unknown`. It gets 403 `worker_left` once they are removed, made a viewer or past their last day at the device’s site. An admin can then send their work.',
  ],
  checkIn: ['A worker’s `pinVersion` changes with their PIN.'],
  unlockDevice: [
    'While `mustChangePin` is true, the worker cannot work. The refusals `wrong_pin` and `pin_delayed` have `wrongTries` and `waitSeconds`.',
  ],
  addWorkers: [
    'Their `email` is empty, and namesakes are refused. One `id` stands for the whole list.',
  ],
  listApiKeys: [
    '`lastUsedAt` is right to within a minute. A revoked key is listed for 30 days.',
  ],
  createApiKey: [
    'A repeat makes another key. Two keys may share a name, so make a new one before you revoke the old. A mistyped key gets 401 `key_unknown`.',
  ],
  revokeApiKey: [
    'Its requests then get 401 `key_revoked`, held ones too. Links that it made stay live.',
  ],

  updateMaster: ['An archived master still takes new shipments.'],
  createStep: [ITEM_SETTINGS],
  updateStep: [
    ITEM_SETTINGS,
    'In `was`, a list is compared whole and in order, and an item by its `id` and the settings that you name. Drafts follow a changed limit a moment after the step is saved.',
  ],
  deleteStep: ['It still takes what offline devices send.'],

  importShipments: [
    'The list needs a header that Stowshot knows or remembers. `masterId` is for rows that name no kind of job, `dateOrder` is for dates such as 01/02/2027, and `dryRun` changes nothing. An unknown customer or site refuses the list, and a 422 has `fields` such as `Row 5`.',
    'With `update`, what a person would be asked is left as it is, and `undecided` lists those rows. `leftOut`, `columnsIgnored` and `sheetsIgnored` list what was set aside.',
    'If a CSV file names no customer or site, and comes without `update` and `dateOrder`, its due, kind of job and tag columns are ignored unless every cell can be read.',
  ],
  exportShipments: [
    '`keepDigits` puts an apostrophe before digits that a spreadsheet would rewrite.',
  ],
  listShipments: [
    '`q` matches any part of the reference, the job number, the three numbers, and valid container, booking and seal tags. It ignores case, spaces, accents and punctuation. `submittedOn` is a day at the shipment’s site.',
  ],
  createShipment: [
    'Without `siteId` it starts at its author’s home site. An unknown customer or site is a 404 with `fields`, a deleted one is left out, and an archived one is accepted.',
    '`expected` says what other tags of its master should hold. Each value must be valid for its tag.',
  ],
  getShipment: [
    '`numbersFromTags` lists the kinds of number that follow its tags. The others are expected. `foundNumbers` has the valid tags by kind, plates included.',
    '`mismatchCount` counts each unexpected container or booking number, and each of `tagMismatches`: the distinct values that differ or are out of range. Wrong seals count as one together, as do container tags that disagree where nothing is expected.',
    '`expectedQuantities` has each expected number as it was meant when it was set. `corrections` lists each expectation that was changed or cleared during a mismatch.',
  ],
  updateShipment: [
    'Setting a number makes it expected, and takes it off `numbersFromTags`. `expected` replaces the list, and a change of master without it clears the list.',
    '`was` has null for an empty field. With `expected` in it, only the tags that differ between the two lists change, and each can cross alone.',
    'If the sender saw a mismatch in a tag that the server still lacks, `mismatched` names that kind of number or tag item, so that the change counts as a correction.',
  ],
  submitShipment: [
    'It answers 409 until those photos have arrived. A 422 has `missing: [{ stepId, tagItemId }]` and `missingPhotos: [{ stepId, count }]`.',
  ],
  closeShipments: ['Those that are already closed are no obstacle.'],
  reopenShipment: ['It clears the photos’ `addedAfterSubmission`.'],
  putJob: [
    'A field that you leave out stays as it is, null clears a number, customer, site or due time, and an unknown field or name is a 422. Names ignore case, spaces, accents and punctuation. `reference` starts as the job number.',
    'In `expected`, `tag` is a label, with its title in front if several tags have it. A value that you sent before and now omit is cleared.',
    'A new job number goes to the draft in `shipmentId`, or else to the one whose reference it is. A number that only a photo’s tag has filled counts as empty: yours becomes the expected one, and a difference is a mismatch.',
    'A 409 changes nothing. After `changed_meanwhile`, send the person’s value or `was`. `shipment_submitted` and `shipment_closed` mean that it is no longer a draft. After `already_deleted`, create a shipment and send its `shipmentId`. After `job_ambiguous`, list the shipments by `reference` and send one’s `shipmentId`. `job_taken` means that `shipmentId` has another number, or another shipment has this one. `job_started` means that the master cannot change, since there are photos.',
  ],

  getStakes: ['`neighbours` are the shipments that its photos came from.'],
  eraseShipment: [
    'A repeated request whose remembered reply quoted the shipment then gets 409 `already_deleted`, and is not carried out again.',
  ],
  getErasure: [
    '`files` is `refused` while the store will not delete them. `reason` is null after an expiry.',
  ],
  holdShipment: ['What a hold forbids gets 409 `on_hold`.'],

  uploadPhoto: [
    'The parts may come in any order, and the photo is stored before the reply. `changed` has every record that the request changed, as it left them.',
    'If `takenAt` is over two minutes before `notBefore` or after receipt, the photo gets `clockDoubtful`, the time of receipt as `takenAt`, and what was sent as `deviceTime`. `latitude`, `longitude` and `accuracy` are degrees and metres. They come all three or none, and are dropped while the organisation’s `recordLocation` is false.',
    'A retake swaps with the old photo in one transaction, even in a full shipment, and `inPlaceOf` gives its place. If that cannot be, it is added beside it. `notReplaced` then says that the old photo is `gone`, has `moved`, is `frozen` by Submit, is `held`, is `forbidden` as someone else’s, or is `drawn` on or `signed`.',
  ],
  uploadPiece: [
    'A piece has up to 1 MB, and can go to any server. To resume, send the first byte and go on from `received`. Do the same after `upload_interrupted` or `hash_mismatch`.',
    'Send the last bytes to `POST /photos`, with their `offset`. Only that receipt means that the photo is stored. To delete a photo whose receipt never came, use `cancelsUpload`.',
    'An upload is dropped a day after its last piece, and starts afresh past 5,000 pieces. An organisation keeps its latest 500 unfinished uploads, up to 2 GB of full sizes.',
  ],
  listPhotos: [
    '`from` and `to` are inclusive days in the time zone of `siteId`, or else the organisation’s.',
  ],
  movePhoto: ['A tag that would be a duplicate there refuses the move.'],
  updateTags: [
    'An empty value clears a tag, and an empty `was` means that there was none. `source` is `ai` for AI fill, `ocr` for Read text, `qr` for Scan QR and `manual` for a typed value. A valid tag with `preferred: true` replaces a shipment’s number that follows its tags.',
    'A check is stored as `pass`, `fail` or `n/a`. `OK`, `yes`, `true`, `1`, `not OK`, `NG`, `no`, `false`, `0` and `not applicable` are understood too. A choice is stored as its option, whatever the case or spacing, and a plate in capitals. Other text is kept with `valid: false`. A hand scanner’s prefix, such as `]C0`, is dropped.',
    'A valid number has its `value` as typed, and its `quantity` as understood. To choose the other meaning of `28.310`, send that `quantity` with it. Conflicts and History write it out, as `28310 kg` or `28.3150 kg`, and `was` may hold that or the value.',
    'An answer to a choice is invalid unless it is an option, or comes with `offered: true` because it was one when it was chosen.',
    'A signature is the signer’s name, a bar and a drawing: `Ann Lee|1000x500;L120,300 180,140 240,310`. It needs both, and more than a dot or an upright swipe. Search and the history get the name alone.',
  ],
  markDamage: [DAMAGE_SEEN],
  clearDamage: [DAMAGE_SEEN],
  setDrawing: [
    'A drawing is a line of up to 8,000 characters, such as `1000x750;A120,80 400,300;R380,280 520,400`. First comes its frame, which must have the shape of the upright photo. Points are whole numbers inside it, from the top left corner. An arrow, `A`, has its tail and tip. A ring, `R`, has two opposite corners of its box. A line, `L`, has one or more points.',
    DRAWING_SEEN,
  ],
  clearDrawing: [DRAWING_SEEN],
  getPhotoThumb: ['It has up to 400 pixels.'],
  getPhotoPreview: ['It has up to 1,600 pixels.'],
  readStoredPhoto: [READING],
  readImage: [READING],

  listReports: [
    '`outdated` is true once anything that a report prints has changed, and `lostPhoto` once a photo in it has been deleted, retaken or moved away. The change feed does not tell of either.',
    '`automatic` is true if Run on Submit made it or it is `forCustomer`, and `generatedBy` is then the submitter. A customer’s list leaves out outdated reports, so a page can be empty before the end.',
  ],
  generateReport: [
    'A report that has begun goes on for up to a minute after its request is cut, so ask again with the same `id`. Orders that overlap and have no `id` can get the same report.',
  ],
  prepareCustomerReport: ['It is 404 while `customerTemplateId` is null.'],
  listLinks: [MAIL_STATUS],
  createLink: [
    '`templateId` is null for no report. Left out, it is that of the latest report. If there is none, `awaitsTemplate` is true until the link takes the first one used. Every link is revoked when its shipment leaves a customer. A look through `ownUrl` is not a view.',
  ],
  getShared: [
    'A 404 is `link_ended`, `link_paused` or `link_unknown`. While `report` has `ready: false`, its `pageCount` and `sizeBytes` are 0, and its `fileName` and `generatedAt` are provisional.',
  ],
  getSharedMedium: ['It has up to 800 pixels.'],

  listDeliveries: ['Each stays for 30 days after its last try.'],
  resendDelivery: ['It is tried for another three days.'],
};
