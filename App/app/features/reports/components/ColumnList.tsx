import { type ReactElement, useState } from 'react';

import { i18n, LIMITS, reportColumns } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { moved, ReorderList } from '@app/components/ReorderList';
import { Row } from '@app/components/Row';
import { useAllSteps } from '@app/data';

import { useFullStepName } from '../hooks/useFullStepName';
import { ColumnSheet } from './ColumnSheet';

interface ColumnListProps {
  itemIds: readonly string[];
  onChange: (itemIds: string[]) => void;
}

/** A template's columns, to put in order, add to and take from. */
export function ColumnList({
  itemIds,
  onChange,
}: ColumnListProps): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const fullNameOf = useFullStepName();
  const columns = reportColumns(itemIds, useAllSteps());
  // An item that has since become a title drops out with the first change.
  const shownIds = columns.map(({ item }) => item.id);
  const toggle = (itemId: string): void =>
    onChange(
      shownIds.includes(itemId)
        ? shownIds.filter(id => id !== itemId)
        : [...shownIds, itemId],
    );

  return (
    <>
      <Group
        label={i18n.t('Columns')}
        footer={i18n.t(
          'Up to {most} tags, shown under each photo in this order.',
          { most: LIMITS.reportColumns },
        )}
      >
        {columns.length > 0 && (
          <ReorderList
            items={columns}
            keyOf={({ item }) => item.id}
            labelOf={({ label }) => label}
            onMove={(from, to) => onChange(moved(shownIds, from, to))}
            renderItem={({ item, step, label, archived }) => (
              <Row
                label={item.label}
                detail={
                  archived
                    ? i18n.t(
                        {
                          id: '{step} · deleted from the master [said of a tag]',
                          message: '{step} · deleted from the master',
                        },
                        { step: fullNameOf(step) },
                      )
                    : fullNameOf(step)
                }
                trailing={
                  <IconButton
                    icon="minus-circle-outline"
                    color="wrong"
                    label={i18n.t('Remove {name}', { name: label })}
                    onPress={() => toggle(item.id)}
                  />
                }
              />
            )}
          />
        )}
        <Row
          kind="action"
          icon="plus"
          label={i18n.t('Choose columns')}
          onPress={() => setChoosing(true)}
        />
      </Group>
      <ColumnSheet
        visible={choosing}
        chosenIds={shownIds}
        onToggle={toggle}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
