import type { ReactElement } from 'react';

import {
  i18n,
  type KnownTagKind,
  lookUp,
  NUMBER_LABELS,
  PLATE_LABEL,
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
    name: () =>
      i18n.t({ id: 'Title [a heading among tags]', message: 'Title' }),
    icon: 'format-title',
    explanation: () =>
      i18n.t('A heading in the form and in reports. It takes no value.'),
  },
  text,
  number,
  container: {
    ...SERIAL,
    name: () =>
      i18n.t({ id: 'Container # [a kind of tag]', message: 'Container #' }),
    icon: 'train-car-container',
    explanation: () =>
      i18n.t(
        '4 letters and 7 digits, with the check digit verified. AI fill reads it.',
      ),
    usualLabel: NUMBER_LABELS.container,
  },
  booking: {
    ...SERIAL,
    name: () =>
      i18n.t({ id: 'Booking # [a kind of tag]', message: 'Booking #' }),
    icon: 'ticket-confirmation-outline',
    explanation: () => i18n.t('4 to 20 letters or digits. AI fill reads it.'),
    usualLabel: NUMBER_LABELS.booking,
  },
  seal: {
    ...SERIAL,
    name: () => i18n.t({ id: 'Seal # [a kind of tag]', message: 'Seal #' }),
    icon: 'lock-outline',
    explanation: () =>
      i18n.t('4 to 20 letters, digits or dashes. AI fill reads it.'),
    usualLabel: NUMBER_LABELS.seal,
  },
  plate: {
    ...SERIAL,
    name: () => i18n.t({ id: 'Plate [of a vehicle]', message: 'Plate' }),
    icon: 'truck-outline',
    explanation: () =>
      i18n.t(
        'Of a trailer, truck, wagon or swap body, from any country. It names a shipment that has no container.',
      ),
    usualLabel: PLATE_LABEL,
  },
  qr: {
    ...typedIn({ autoCapitalize: 'none' }),
    name: () => 'QR',
    icon: 'qrcode',
    explanation: () => i18n.t('A scanned barcode, or one part of a QR code.'),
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
      warning={i18n.t('Update Stowshot to fill in this tag')}
    />
  );
}

export function partsOf(kind: TagKind): KindParts {
  return (
    lookUp(KINDS, kind) ?? {
      name: () => spellOut(kind),
      icon: 'lock-outline',
      explanation: () => i18n.t('Update Stowshot to change this tag'),
      Control: LaterControl,
    }
  );
}
