// Everything that works offline, by the kind of its entries.
export { addPhoto } from './addPhoto';
export { createShipment } from './createShipment';
export { deletePhoto } from './deletePhoto';
export { editShipment } from './editShipment';
export { mailLink } from './mailLink';
export { movePhoto } from './movePhoto';
export { retakeNotice } from './retakeNotice';
export { setDamage } from './setDamage';
export { setDrawing } from './setDrawing';
export { submitShipment } from './submitShipment';
export { tagPhoto } from './tagPhoto';
