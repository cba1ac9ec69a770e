import {
  type KnownTagKind,
  lookUp,
  spellOut,
  type TagItem,
  type TagKind,
} from '@stowshot/data';

import type { IconName } from '@app/components/Icon';

interface KindWords {
  name: string;
  icon: IconName;
  explanation: string;
  /** Offered until the admin types a label of their own. */
  usualLabel?: string;
}

const KIND_WORDS: Record<KnownTagKind, KindWords> = {
  title: {
    name: 'Title',
    icon: 'format-title',
    explanation: 'A heading in the form and in reports. It takes no value.',
  },
  text: {
    name: 'Text',
    icon: 'text-short',
    explanation:
      'Any text: typed, read from the photo or taken from a QR code.',
  },
  number: {
    name: 'Number',
    icon: 'numeric',
    explanation: 'A count, weight or temperature, such as 12 or 12.5.',
  },
  container: {
    name: 'Container #',
    icon: 'train-car-container',
    explanation:
      '4 letters and 7 digits, with the check digit verified. AI fill reads it.',
    usualLabel: 'Container number',
  },
  booking: {
    name: 'Booking #',
    icon: 'ticket-confirmation-outline',
    explanation: '4 to 20 letters or digits. AI fill reads it.',
    usualLabel: 'Booking number',
  },
  seal: {
    name: 'Seal #',
    icon: 'lock-outline',
    explanation: '4 to 20 letters, digits or dashes. AI fill reads it.',
    usualLabel: 'Seal number',
  },
  qr: {
    name: 'QR',
    icon: 'qrcode',
    explanation: 'A scanned barcode, or one part of a QR code.',
  },
  check: {
    name: 'Check',
    icon: 'checkbox-marked-outline',
    explanation:
      'Pass, Fail or Not applicable, in one tap. A fail is an exception, and does not stop Submit.',
  },
};

export function kindWords(kind: TagKind): KindWords {
  return (
    lookUp(KIND_WORDS, kind) ?? {
      name: spellOut(kind),
      icon: 'lock-outline',
      explanation: 'Update Stowshot to change this tag',
    }
  );
}

/** An item's label, or what stands for it until one is typed. */
export function shownLabel({
  kind,
  label,
}: Pick<TagItem, 'kind' | 'label'>): string {
  return label.trim() || (kind === 'title' ? 'New title' : 'New tag');
}
