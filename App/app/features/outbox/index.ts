export { sendAgain, sendOnBehalfOf } from './attentionActions';
export { keepPhoto } from './keepPhoto';
export {
  deletePhoto,
  discardEntry,
  movePhoto,
  setDamage,
  tagPhoto,
} from './photoActions';
export {
  createShipment,
  editShipment,
  mailLink,
  submitShipment,
} from './shipmentActions';
