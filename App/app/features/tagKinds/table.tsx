import type { ReactElement } from 'react';

import {
  type KnownTagKind,
  lookUp,
  spellOut,
  type TagKind,
} from '@stowshot/data';

import { TextField } from '@app/components/TextField';

import { check } from './check';
import { choice } from './choice';
import type { ControlProps, KindParts } from './kind';
import { number } from './number';
import { signature } from './signature';
import { text } from './text';
import { typedIn } from './TypedControl';

const SERIAL = typedIn({ autoCapitalize: 'characters' });

const KINDS: Record<KnownTagKind, KindParts> = {
  title: {
    ...typedIn({}),
    name: 'Title',
    icon: 'format-title',
    explanation: 'A heading in the form and in reports. It takes no value.',
  },
  text,
  number,
  container: {
    ...SERIAL,
    name: 'Container #',
    icon: 'train-car-container',
    explanation:
      '4 letters and 7 digits, with the check digit verified. AI fill reads it.',
    usualLabel: 'Container number',
  },
  booking: {
    ...SERIAL,
    name: 'Booking #',
    icon: 'ticket-confirmation-outline',
    explanation: '4 to 20 letters or digits. AI fill reads it.',
    usualLabel: 'Booking number',
  },
  seal: {
    ...SERIAL,
    name: 'Seal #',
    icon: 'lock-outline',
    explanation: '4 to 20 letters, digits or dashes. AI fill reads it.',
    usualLabel: 'Seal number',
  },
  plate: {
    ...SERIAL,
    name: 'Plate',
    icon: 'truck-outline',
    explanation:
      'Of a trailer, truck, wagon or swap body, from any country. It names a shipment that has no container.',
    usualLabel: 'Plate',
  },
  qr: {
    ...typedIn({ autoCapitalize: 'none' }),
    name: 'QR',
    icon: 'qrcode',
    explanation: 'A scanned barcode, or one part of a QR code.',
  },
  check,
  choice,
  signature,
};

function LaterControl({ item, tag }: ControlProps): ReactElement {
  return (
    <TextField
      readOnly
      label={item.label}
      required={item.required}
      value={tag.value}
      warning="Update Stowshot to fill in this tag"
    />
  );
}

export function partsOf(kind: TagKind): KindParts {
  return (
    lookUp(KINDS, kind) ?? {
      name: spellOut(kind),
      icon: 'lock-outline',
      explanation: 'Update Stowshot to change this tag',
      Control: LaterControl,
    }
  );
}
