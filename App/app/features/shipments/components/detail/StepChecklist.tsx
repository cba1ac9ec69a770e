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
  header,
  onRefresh,
}: StepChecklistProps): ReactElement {
  const list = useRef<FlatList<Step>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  const items = useTagItems();
  const [refused, setRefused] = useState(false);
  const [unfolded, setUnfolded] = useState<Step | null>(null);

  const blocks = (step: Step): boolean => holdsUpSubmit(step, shipment);
  const scrollTo = (index: number): void =>
    list.current?.scrollToIndex({ index, viewOffset: space.xxxl });

  // After Capture, shows where the photo went and the step after it, once a browser has laid the list out again.
  useReturnWithPhoto(shipment.id, ({ stepId }) => {
    const index = steps.findIndex(step => step.id === stepId);
    if (index > 0) setTimeout(() => scrollTo(index), duration.slide);
  });

  useImperativeHandle(ref, () => ({
    showWhatIsMissing() {
      setRefused(true);
      if (steps.some(blocks)) scrollTo(steps.findIndex(blocks));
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
        data={steps}
        renderItem={({ item, index }) => (
          <StepCard
            shipment={shipment}
            photos={photos}
            step={item}
            position={index + 1}
            standing={standingOf(item)}
            onShowAll={() => setUnfolded(item)}
          />
        )}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.label}>
              <Text variant="groupLabel" color="muted" heading={2}>
                Checklist
              </Text>
              <StepProgress shipment={shipment} steps={steps} />
            </View>
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="format-list-checks"
            title="No steps yet"
            message="An admin adds them in Settings, under Step/Tag Master."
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
  content: { paddingVertical: space.xs },
  label: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginHorizontal: space.xxl,
    marginBottom: space.sm,
  },
});
