import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n } from '@stowshot/data';

import { ActionSheet } from '@app/components/ActionSheet';
import { Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { useCustomers, useHasRole, useOutage, useSites } from '@app/data';
import { makeStyles, size, space } from '@app/theme';

import { useCloseMany } from '../../hooks/useCloseMany';
import { useListExport } from '../../hooks/useListExport';
import type { Ticks } from '../../hooks/useTickedList';
import { sayNothingChanged } from '../../sayNothingChanged';
import { FilingSheet } from '../FilingSheet';

interface TickBarProps {
  ticks: Ticks;
  /** Gives the actions a line of their own. */
  narrow: boolean;
  onDone: () => void;
}

/** Says how many shipments are ticked, and offers what this person may do with them. */
export function TickBar({ ticks, narrow, onDone }: TickBarProps): ReactElement {
  const { shipments } = ticks;
  const styles = useStyles();
  const outage = useOutage();
  const isAdmin = useHasRole('admin');
  const canFile = useCustomers().length + useSites().length > 0;
  const [sheet, setSheet] = useState<'export' | 'assign'>();
  const closeSheet = (): void => setSheet(undefined);
  const closable = useCloseMany(shipments, onDone);
  const exports = useListExport(
    { ids: shipments.map(({ id }) => id) },
    shipments.some(({ waiting }) => waiting)
      ? i18n.t('Without what this device has yet to send')
      : undefined,
  );

  const ifOnline = (act: () => unknown) => (): void => {
    if (outage) sayNothingChanged(outage);
    else act();
  };

  return (
    <View
      role="group"
      aria-label={i18n.t('Ticked shipments')}
      style={styles.bar}
    >
      <View style={[styles.part, styles.count]}>
        <IconButton
          icon="close"
          label={i18n.t('Stop ticking')}
          color="muted"
          onPress={onDone}
        />
        <Text
          variant="heading"
          aria-live="polite"
          style={narrow && styles.fill}
        >
          {i18n.t(
            { id: '{count} ticked [shipments]', message: '{count} ticked' },
            { count: shipments.length },
          )}
        </Text>
        <Button
          kind="plain"
          label={
            ticks.all === true
              ? i18n.t('Untick all')
              : i18n.t('Tick all that match')
          }
          onPress={ticks.toggleAll}
        />
      </View>
      <View style={[styles.part, narrow && styles.ownLine]}>
        <Button
          kind="secondary"
          label={i18n.t('Export')}
          disabled={shipments.length === 0}
          onPress={ifOnline(() => setSheet('export'))}
          style={styles.fill}
        />
        {isAdmin && canFile && (
          <Button
            kind="secondary"
            label={i18n.t({
              id: 'Assign [to a customer or site]',
              message: 'Assign',
            })}
            disabled={shipments.length === 0}
            onPress={ifOnline(() => setSheet('assign'))}
            style={styles.fill}
          />
        )}
        {isAdmin && (
          <Button
            icon="lock-outline"
            label={i18n.t(
              {
                id: 'Close {count} [that many shipments]',
                message: 'Close {count}',
              },
              { count: closable.count },
            )}
            accessibilityLabel={i18n.t(
              'Close {count, plural, one {# shipment} other {# shipments}}',
              { count: closable.count },
            )}
            disabled={closable.count === 0}
            busy={closable.closing}
            onPress={ifOnline(closable.close)}
            style={styles.fill}
          />
        )}
      </View>
      <ActionSheet
        visible={sheet === 'export'}
        title={i18n.t(
          'Export {count, plural, one {# shipment} other {# shipments}}',
          { count: shipments.length },
        )}
        offers={exports}
        onClose={closeSheet}
      />
      {sheet === 'assign' && (
        <FilingSheet
          shipments={shipments}
          onClose={closeSheet}
          onFiled={onDone}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: `0 0 ${space.lg}px ${colors.shadow}`,
  },
  part: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
  },
  count: { flexGrow: 1, flexShrink: 1 },
  ownLine: { width: '100%', marginTop: space.xs },
  fill: { flexGrow: 1 },
}));
