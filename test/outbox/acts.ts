// Shorthands for what a person does in these tests.
import { perform } from '@app/data/outbox/perform';

export const createShipment = fields => async dispatch => {
  const shipmentId = crypto.randomUUID();
  await dispatch(perform('createShipment', { shipmentId, fields }));
  return shipmentId;
};
export const editShipment = (shipmentId, fields) =>
  perform('editShipment', { shipmentId, fields });
export const submitShipment = shipmentId =>
  perform('submitShipment', { shipmentId });
export const mailLink = mail => perform('mailLink', mail);
export const tagPhoto = (photoId, tags) =>
  perform('tagPhoto', { photoId, tags });
export const setDamage = (photoId, note) =>
  perform('setDamage', { photoId, damage: note === null ? null : { note } });
export const movePhoto = (photoId, to) =>
  perform('movePhoto', { photoId, ...to });
export const deletePhoto = photoId => perform('deletePhoto', { photoId });
