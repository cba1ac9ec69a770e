import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  i18n,
  joinSentences,
  type Shipment,
  transportUnitOf,
} from '@stowshot/data';

import { type Question, useConfirm } from '@app/components/Confirm';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { SearchBox } from '@app/components/SearchBox';
import { Sheet } from '@app/components/Sheet';
import {
  type LocalPhoto,
  perform,
  pullShipment,
  selectShipments,
  selectSignatures,
  useAllSteps,
  useMasterName,
  useMasterSteps,
  useOnline,
  useShipmentList,
} from '@app/data';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { space } from '@app/theme';
import { problemOf } from '@app/utils/problemOf';

/** The most recent; the search box reaches the rest. */
const DRAFTS_SHOWN = 8;

const signatureQuestion = (): Question => ({
  title: i18n.t('Move and drop the signature?'),
  message: i18n.t(
    'A signature holds only for the shipment that it was given for, so it must be given again. All else that was entered moves along.',
  ),
  confirmLabel: i18n.t('Move'),
  destructive: true,
});

type Place = Pick<LocalPhoto, 'shipmentId' | 'stepId'>;

interface MovePhotoSheetProps {
  photos: readonly (Place & { id: string })[];
  /** For a photo that cannot stay in its shipment. */
  shipmentsOnly?: boolean;
  /** Runs once a place is chosen. If it rejects, nothing is moved. */
  beforeMove?: () => Promise<void>;
  onClose: () => void;
}

/** Moves photos, with their tags, to another step or another draft. It is open for as long as it is rendered. */
export function MovePhotoSheet({
  photos,
  shipmentsOnly,
  beforeMove,
  onClose,
}: MovePhotoSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const confirm = useConfirm();
  const online = useOnline();
  const [q, setQ] = useState('');
  /** A chosen draft that follows another master, so that a step must be chosen too. */
  const [target, setTarget] = useState<Shipment>();
  const source = useStoreSelector(state =>
    selectShipments(state).get(photos[0]?.shipmentId ?? ''),
  );
  const allSteps = useAllSteps();
  const masterNameOf = useMasterName();
  const steps = useMasterSteps((target ?? source)?.masterId).filter(
    ({ id }) => !!target || id !== photos[0]?.stepId,
  );
  const list = useShipmentList({ q, status: 'draft' });
  const drafts = list.items.filter(({ id }) => id !== photos[0]?.shipmentId);

  /** False if the person would rather keep a signature. */
  async function moveAll(change: Partial<Place>): Promise<boolean> {
    await beforeMove?.();
    const dropped = change.shipmentId
      ? dispatch((_dispatch, getState) =>
          photos.map(({ id }) => selectSignatures(getState(), id)),
        )
      : [];
    const dropsAny = dropped.some(each => Object.keys(each).length > 0);
    if (dropsAny && !(await confirm(signatureQuestion()))) return false;
    // With the other draft's photos at hand, a number that it holds already is noticed at once.
    if (online && change.shipmentId)
      await dispatch(pullShipment(change.shipmentId)).catch(problemOf);
    for (const [index, { id: photoId, shipmentId, stepId }] of photos.entries())
      await dispatch(
        perform('movePhoto', {
          photoId,
          shipmentId,
          stepId,
          ...change,
          dropsSignatures: dropped[index],
        }),
      );
    return true;
  }

  function move(name: string, change: Partial<Place>): void {
    onClose();
    moveAll(change).then(
      moved => moved && notify(i18n.t('Moved to {place}', { place: name })),
      (error: unknown) =>
        notify(
          joinSentences([
            i18n.t('Not moved to {place}.', { place: name }),
            problemOf(error).detail,
          ]),
          'wrong',
        ),
    );
  }

  function choose(draft: Shipment): void {
    const hasTheirSteps = photos.every(({ stepId }) =>
      allSteps.some(
        step => step.id === stepId && step.masterId === draft.masterId,
      ),
    );
    if (hasTheirSteps) move(draft.reference, { shipmentId: draft.id });
    else setTarget(draft);
  }

  const title =
    photos.length === 1 ? i18n.t('Move photo') : i18n.t('Move photos');
  const stepRows = steps.map(({ id: stepId, name }) => (
    <Row
      key={stepId}
      label={name}
      onPress={() =>
        target
          ? move(target.reference, { shipmentId: target.id, stepId })
          : move(name, { stepId })
      }
    />
  ));

  if (target) {
    return (
      <Sheet visible title={title} onClose={onClose}>
        <Group
          label={i18n.t('To a step of {reference}', {
            reference: target.reference,
          })}
          footer={i18n.t(
            'That draft is another kind of job, so its steps differ.',
          )}
        >
          {stepRows}
          <Row
            kind="action"
            icon="arrow-left"
            label={i18n.t('Choose another draft')}
            onPress={() => setTarget(undefined)}
          />
        </Group>
      </Sheet>
    );
  }
  return (
    <Sheet visible title={title} onClose={onClose}>
      {!shipmentsOnly && steps.length > 0 && (
        <Group label={i18n.t('To another step')}>{stepRows}</Group>
      )}
      <Group
        label={i18n.t('To another draft')}
        footer={
          drafts.length === 0 && !q
            ? i18n.t('Create the shipment first, and it will be listed here.')
            : undefined
        }
      >
        {(q !== '' || drafts.length > DRAFTS_SHOWN) && (
          <View style={styles.search}>
            <SearchBox
              label={i18n.t('Search drafts')}
              placeholder={i18n.t('Reference or number')}
              value={q}
              onChange={setQ}
            />
          </View>
        )}
        {drafts.slice(0, DRAFTS_SHOWN).map(draft => (
          <Row
            key={draft.id}
            label={draft.reference}
            detail={[transportUnitOf(draft), masterNameOf(draft.masterId)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => choose(draft)}
          />
        ))}
        {drafts.length === 0 && (
          <Row
            disabled
            label={
              list.loading
                ? i18n.t('Searching…')
                : i18n.t('No other draft found')
            }
          />
        )}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { padding: space.sm } });
