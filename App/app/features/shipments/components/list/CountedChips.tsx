import { StyleSheet } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import {
  i18n,
  LIMITS,
  SHIPMENT_STATUSES,
  type Stage,
  STAGES,
  STATUS_LABELS,
  type Words,
} from '@stowshot/data';

import { Chip, ChipGroup, ChipRow, ChipTrack } from '@app/components/Chip';
import {
  useIsCustomersViewer,
  useOnline,
  useShipmentCounts,
  useUsesDueTimes,
} from '@app/data';
import { FlaggedChip } from '@app/features/photos/components/FlaggedChip';
import { size, space } from '@app/theme';

import type { Filtering } from '../../hooks/useFiltering';

const STAGE_LABELS: Record<Stage, Words> = {
  late: () => i18n.t({ id: 'Late [a job]', message: 'Late' }),
  notStarted: () => i18n.t('Not started'),
  started: () => i18n.t('In progress'),
};

interface CountedChipsProps extends Filtering {
  /** `tiles` puts each count over its label, to be narrower. `twoRows` also puts the statuses underneath. */
  shape: 'row' | 'tiles' | 'twoRows';
  /** Follows the statuses in a `row`. */
  children?: ReactNode;
}

/** The stages, Exceptions and the statuses. Each says how many it would list, or nothing where that is not known. */
export function CountedChips({
  query,
  onChange,
  shape,
  children,
}: CountedChipsProps): ReactElement {
  const { customerId, siteId, flagged, status, stage } = query;
  const hasDrafts = !useIsCustomersViewer();
  const usesDueTimes = useUsesDueTimes();
  // The server counts neither a search nor a day.
  const countable = useOnline() && !query.q && !query.submittedOn;
  const counts = useShipmentCounts(
    countable ? { customerId, siteId, flagged } : null,
  );
  const chosen = stage ?? status;
  const flaggedCounts = useShipmentCounts(
    countable && chosen ? { customerId, siteId, flagged: 'true' } : null,
  );
  const exceptions = chosen ? flaggedCounts?.[chosen] : counts?.flagged;

  function spell(count: number | undefined): string | undefined {
    if (count === undefined) return countable ? '' : undefined;
    return count < LIMITS.counted ? String(count) : `${LIMITS.counted - 1}+`;
  }

  const stacked = hasDrafts && shape !== 'row';
  const showsLate = usesDueTimes || !!counts?.late;
  const stages = STAGES.filter(
    each => each === stage || (hasDrafts && (each !== 'late' || showsLate)),
  );
  const leading = (
    <>
      {stages.map(each => (
        <Chip
          key={each}
          role="checkbox"
          stacked={stacked}
          label={STAGE_LABELS[each]()}
          count={spell(counts?.[each])}
          alarming={each === 'late' && !!counts?.late}
          selected={each === stage}
          onPress={() =>
            onChange({
              stage: each === stage ? undefined : each,
              status: undefined,
              submittedOn: undefined,
            })
          }
        />
      ))}
      <FlaggedChip
        stacked={stacked}
        count={spell(exceptions)}
        alarming={!!exceptions}
        flagged={flagged}
        onChange={onChange}
      />
    </>
  );

  const inTwoRows = stacked && shape === 'twoRows';
  const statuses = (
    <ChipTrack label={i18n.t('Status')} fill={inTwoRows}>
      {[undefined, ...SHIPMENT_STATUSES]
        .filter(each => hasDrafts || each !== 'draft')
        .map(each => (
          <Chip
            key={each ?? 'all'}
            joined
            role="radio"
            label={
              each
                ? STATUS_LABELS[each]()
                : i18n.t({ id: 'All [shipments]', message: 'All' })
            }
            count={each && spell(counts?.[each])}
            selected={each === status && !stage}
            onPress={() =>
              onChange({
                status: each,
                stage: undefined,
                ...((!each || each === 'draft') && { submittedOn: undefined }),
              })
            }
          />
        ))}
    </ChipTrack>
  );

  if (inTwoRows) {
    return (
      <>
        <ChipRow label={i18n.t('Filters')} style={styles.tall}>
          {leading}
        </ChipRow>
        <ChipRow label={i18n.t('Statuses')}>{statuses}</ChipRow>
      </>
    );
  }
  // These wrap, because a mouse cannot scroll a row sideways.
  if (stacked) {
    return (
      <ChipGroup label={i18n.t('Filters')} style={styles.inset}>
        {leading}
        {statuses}
      </ChipGroup>
    );
  }
  return (
    <ChipRow label={i18n.t('Filters')}>
      {leading}
      {statuses}
      {children}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: size.row + space.xs, marginVertical: space.xxs },
  inset: { marginHorizontal: space.lg },
});
