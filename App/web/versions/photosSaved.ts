import { shotsEncoded } from '../camera/frames';

const SAVING = 'photo-files';

/** Resolves once no photo is between the shutter or the gallery and the outbox. */
export async function photosSaved(): Promise<void> {
  await shotsEncoded();
  // Photos take the lock one at a time, so the next of a batch is in line behind this request.
  const moreToSave = await navigator.locks.request(SAVING, async () => {
    const { pending = [] } = await navigator.locks.query();
    return pending.some(({ name }) => name === SAVING);
  });
  if (moreToSave) await photosSaved();
}
