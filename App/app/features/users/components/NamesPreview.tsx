import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Avatar } from '@app/components/Avatar';
import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import { memo } from '@app/language';

// A keystroke changes one row of up to 200.
const NameRow = memo(function NameRow({
  name,
  fault,
}: {
  name: string;
  fault: string | undefined;
}): ReactElement {
  return (
    <Row
      leading={<Avatar name={name} tone={fault ? 'wrong' : 'accent'} />}
      label={name}
      detail={fault}
      trailing={!!fault && <Icon name="alert-circle" color="wrong" />}
    />
  );
});

interface NamesPreviewProps {
  names: string[];
  /** For each name, in the same order. */
  faults: (string | undefined)[];
  /** Whether to show those with a fault, or those without. */
  faulty: boolean;
}

/** The people that a pasted list was read as. */
export function NamesPreview({
  names,
  faults,
  faulty,
}: NamesPreviewProps): ReactElement | null {
  const rows = names.flatMap((name, index) =>
    !!faults[index] === faulty ? (
      <NameRow key={index} name={name} fault={faults[index]} />
    ) : (
      []
    ),
  );
  if (rows.length === 0) return null;
  return (
    <Group
      label={
        faulty
          ? i18n.t('{count, plural, one {# name} other {# names}} to correct', {
              count: rows.length,
            })
          : i18n.t('{count, plural, one {# person} other {# people}} to add', {
              count: rows.length,
            })
      }
    >
      {rows}
    </Group>
  );
}
