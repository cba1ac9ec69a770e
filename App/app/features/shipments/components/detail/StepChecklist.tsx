import {
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  flagsOf,
  holdsUpSubmit,
  i18n,
  isStepDone,
  mismatchesOf,
  type Shipment,
  type Step,
} from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Text } from '@app/components/Text';
import { type LocalPhoto, useTagItems } from '@app/data';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { duration, space } from '@app/theme';

import { useReturnWithPhoto } from '../../hooks/useReturnWithPhoto';
import { type Place, stepRows } from '../../stepRows';
import { StepProgress } from '../StepProgress';
import { StepCard } from './StepCard';
import type { StepStanding } from './StepHeading';
import { AllPhotosSheet } from './StepPhotos';

export interface ChecklistControls {
  /** Highlights the steps that hold Submit up, until each is put right, and scrolls to the first. */
  showWhatIsMissing(): void;
  showStatus(): void;
}

interface StepChecklistProps {
  ref: Ref<ChecklistControls>;
  shipment: Shipment;
  steps: Step[];
  photos: LocalPhoto[];
  next: Step | undefined;
  /** Of the whole list, in pixels and in narrowest cards. */
  width: number;
  room: number;
  /** Scrolls away above the steps. */
  header: ReactElement;
  onRefresh: () => Promise<void>;
}

export function StepChecklist({
  ref,
  shipment,
  steps,
  photos,
  next,
  width,
  room,
  header,
  onRefresh,
}: StepChecklistProps): ReactElement {
  const list = useRef<FlatList<Place<Step>[]>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const items = useTagItems();
  const [refused, setRefused] = useState(false);
  const [unfolded, setUnfolded] = useState<Step | null>(null);

  const photoCountOf = ({ id }: Step): number =>
    shipment.stepPhotoCounts[id] ?? 0;
  const rows = stepRows(steps, photoCountOf, room);
  const rowWith = (matches: (step: Step) => boolean): number =>
    rows.findIndex(row => row.some(({ step }) => matches(step)));
  const blocks = (step: Step): boolean => holdsUpSubmit(step, shipment);
  const scrollTo = (index: number): void =>
    list.current?.scrollToIndex({ index, viewOffset: space.xxxl });

  // After Capture, shows where the photo went and the step after it, once a browser has laid the list out again.
  useReturnWithPhoto(shipment.id, ({ stepId }) => {
    const index = rowWith(step => step.id === stepId);
    if (index > 0) setTimeout(() => scrollTo(index), duration.slide);
  });

  useImperativeHandle(ref, () => ({
    showWhatIsMissing() {
      setRefused(true);
      if (steps.some(blocks)) scrollTo(rowWith(blocks));
    },
    showStatus: () => list.current?.scrollToOffset({ offset: 0 }),
  }));

  function standingOf(step: Step): StepStanding {
    if (refused && blocks(step)) return 'blocking';
    if (step.id === next?.id) return 'next';
    if (!isStepDone(step, shipment)) return 'open';
    const mismatches = mismatchesOf(shipment);
    const hasFlag = photos.some(
      photo =>
        photo.stepId === step.id &&
        flagsOf(photo, items, mismatches).length > 0,
    );
    return hasFlag ? 'flagged' : 'done';
  }

  return (
    <>
      <FlatList
        ref={list}
        data={rows}
        keyExtractor={row => row[0]?.step.id ?? ''}
        renderItem={({ item: row }) => (
          <View style={styles.row}>
            {row.map(({ step, share }) => (
              <View
                key={step.id}
                style={[styles.cell, { width: `${100 * share}%` }]}
              >
                <StepCard
                  shipment={shipment}
                  photos={photos}
                  step={step}
                  position={steps.indexOf(step) + 1}
                  standing={standingOf(step)}
                  width={room > 1 ? width * share : undefined}
                  besidePhotos={row.some(other => photoCountOf(other.step) > 0)}
                  onShowAll={() => setUnfolded(step)}
                />
              </View>
            ))}
          </View>
        )}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.label}>
              <Text variant="groupLabel" color="muted" heading={2}>
                {i18n.t('Checklist')}
              </Text>
              <StepProgress shipment={shipment} steps={steps} />
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="format-list-checks"
            title={i18n.t('No steps yet')}
            message={i18n.t(
              'An admin adds them in Settings, under Step/Tag Master.',
            )}
          />
        }
        onScrollToIndexFailed={({ index, highestMeasuredFrameIndex }) => {
          // A step far down has not been drawn yet. Going as far as is drawn brings more.
          scrollTo(highestMeasuredFrameIndex);
          setTimeout(() => scrollTo(index), duration.slide);
        }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {unfolded && (
        <AllPhotosSheet
          shipment={shipment}
          stepName={unfolded.name}
          photos={photos.filter(photo => photo.stepId === unfolded.id)}
          onClose={() => setUnfolded(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    marginHorizontal: space.lg - space.md / 2,
    marginBottom: space.md,
  },
  cell: { paddingHorizontal: space.md / 2 },
  content: { paddingVertical: space.xs },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    marginHorizontal: space.xxl,
    marginBottom: space.sm,
  },
});
