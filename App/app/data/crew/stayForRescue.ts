import { everywhere, type Thunk } from '@app/redux';

import { selectPhotosHeld } from './checkIn';
import { foundUnknown } from './slice';

/**
 * For when the server has no record of this device. Signing out would forget the PINs, and there may be no admin left
 * to sign in, so a device whose photos a PIN could save stays enrolled. Tells whether it does.
 */
export function stayForRescue(): Thunk<boolean> {
  return (dispatch, getState) => {
    const { passes, isUnknown } = getState().crew;
    const knowsPin = Object.values(passes).some(({ hash }) => hash);
    if (!knowsPin || selectPhotosHeld(getState()) === 0) return false;
    if (!isUnknown) dispatch(everywhere(foundUnknown()));
    return true;
  };
}
