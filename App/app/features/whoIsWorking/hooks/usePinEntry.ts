import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { i18n, newPinSchema, PROBLEMS } from '@stowshot/data';

import { unlock } from '@app/data/crew';
import { useDevice } from '@app/device';
import { useStoreDispatch } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

export interface PinTask {
  workerId: string;
  /** Given for someone who wants a new PIN. A first PIN is always changed. */
  onChanged?: () => void;
}

interface PinEntry {
  /** Says which PIN is wanted next. */
  label: string;
  busy: boolean;
  failure: string | undefined;
  take: (digits: string) => void;
}

/** What has been entered so far on the way to a new PIN. */
interface Entered {
  pin?: string;
  newPin?: string;
}

function labelFor({ pin, newPin }: Entered, isChange: boolean): string {
  if (newPin) return i18n.t('Enter the new PIN again');
  if (pin)
    return isChange
      ? i18n.t('Choose a new PIN')
      : i18n.t('Choose your own PIN');
  return isChange ? i18n.t('Enter your current PIN') : i18n.t('Enter your PIN');
}

function faultOf(newPin: string, old: string): string | undefined {
  if (newPin === old)
    return i18n.t('Choose a PIN that differs from the old one');
  return newPinSchema.safeParse(newPin).error?.issues[0]?.message;
}

/** Leads through a PIN and, where it is to be changed, twice through the new one. */
export function usePinEntry({ workerId, onChanged }: PinTask): PinEntry {
  const dispatch = useStoreDispatch();
  const device = useDevice();
  const navigation = useNavigation();
  const [entered, setEntered] = useState<Entered>({});
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  function fail(message: string | undefined, backTo: Entered): void {
    device.vibrate('error');
    setFailure(message);
    setEntered(backTo);
  }

  async function send(pin: string, newPin?: string): Promise<void> {
    setBusy(true);
    try {
      const attempt = { personId: workerId, pin, newPin };
      const outcome = await dispatch(
        unlock(attempt, () => navigation.isFocused()),
      );
      if (outcome === 'accepted') onChanged?.();
      else if (outcome === 'mustChangePin') setEntered({ pin });
    } catch (error) {
      const { code, detail, fields, status } = problemOf(error);
      if (fields?.newPin) fail(fields.newPin, { pin });
      // A delay is shown as it counts down.
      else if (code === 'pin_delayed') fail(undefined, {});
      else if (code === 'wrong_pin') fail(PROBLEMS.wrong_pin.message(), {});
      // Only the reply may have been lost, and the same change can be repeated.
      else fail(detail, status >= 500 ? entered : {});
    } finally {
      setBusy(false);
    }
  }

  function take(digits: string): void {
    const { pin, newPin } = entered;
    setFailure(undefined);
    if (!pin)
      return onChanged ? setEntered({ pin: digits }) : void send(digits);
    if (digits === newPin) return void send(pin, newPin);
    const fault = newPin
      ? i18n.t('The two PINs differ. Start again')
      : faultOf(digits, pin);
    if (fault) fail(fault, { pin });
    else setEntered({ pin, newPin: digits });
  }

  return { label: labelFor(entered, !!onChanged), busy, failure, take };
}
