import { useEffect, useEffectEvent, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';

import {
  holdsUpSubmit,
  i18n,
  isNumberKind,
  missingItems,
  type TagItem,
} from '@stowshot/data';

import type { Action } from '@app/components/Button';
import { DOUBLE_TAP_MS } from '@app/components/TapGuard';
import { type OpenShipment, useOnline } from '@app/data';
import type { Onward } from '@app/features/camera/components/ShutterPanel';
import type { Answer } from '@app/features/camera/intake';
import type { ScreenProps } from '@app/navigation/routes';

/** The photo whose tags were opened on the way out of a step. */
interface Asked {
  stepId: string;
  photoId: string;
  /** Of the step's photos. A retake in the form changes the id, but not this. */
  count: number;
}

interface WaysOn {
  /** The button beside the shutter while the camera stays open. */
  button: Onward;
  /** For a photo that has been kept with this answer. It judges the step as it was before that photo. */
  afterAnswer: (photoId: string, answer: Answer) => void;
}

/**
 * How the camera leaves a step. One that lacks a required tag is left by way of its last photo's tags, and saving
 * them moves on. Someone who cancels there is not asked again about that photo.
 */
export function useOnward(
  { navigation, route }: ScreenProps<'Capture'>,
  { shipment, steps, photos }: OpenShipment,
): WaysOn {
  const { shipmentId, stepId, tagged } = route.params;
  const online = useOnline();
  const [asked, setAsked] = useState<Asked>();

  const place = steps.findIndex(({ id }) => id === stepId);
  const [step, nextStep] = [steps[place], steps[place + 1]];
  const stepPhotos = photos.filter(photo => photo.stepId === stepId);
  const last = stepPhotos.at(-1);
  const isReadable = (items: TagItem[]): boolean =>
    online && items.some(({ kind }) => isNumberKind(kind));

  function moveOn(): void {
    setAsked(undefined);
    if (nextStep) navigation.setParams({ stepId: nextStep.id });
    else navigation.goBack();
  }

  const onTagsSaved = useEffectEvent(() => {
    navigation.setParams({ tagged: undefined });
    if (asked?.stepId !== stepId || asked.count !== stepPhotos.length) return;
    if (step && shipment && !holdsUpSubmit(step, shipment)) moveOn();
  });
  useEffect(() => {
    if (tagged) onTagsSaved();
  }, [tagged]);

  function askFor(items: TagItem[], photoId: string, answered?: Answer): void {
    const count = stepPhotos.length + (answered ? 1 : 0);
    setAsked({ stepId, photoId, count });
    navigation.navigate('PhotoTagging', {
      shipmentId,
      photoId,
      ...(isReadable(items) && { aiFill: 'true' }),
      ...(answered && { answered }),
    });
  }

  function afterAnswer(photoId: string, answer: Answer): void {
    if (!step) return;
    const unfilled = step.items.filter(
      ({ id, kind }) =>
        kind !== 'title' &&
        kind !== 'check' &&
        !shipment?.coverage[stepId]?.includes(id),
    );
    if (answer === 'fail' || unfilled.length > 0)
      askFor(unfilled, photoId, answer);
    else if (stepPhotos.length + 1 >= step.minPhotos) moveOn();
  }

  function nextAction(): Required<Action> {
    const missing = step && shipment ? missingItems(step, shipment) : [];
    if (!last || last.id === asked?.photoId || missing.length === 0) {
      return nextStep
        ? { label: i18n.t('Next step'), icon: 'arrow-right', onPress: moveOn }
        : { label: i18n.t('Done'), icon: 'check', onPress: moveOn };
    }

    const readable = isReadable(missing);
    return {
      label: readable ? i18n.t('AI fill') : i18n.t('Add tags'),
      icon: readable ? 'creation' : 'tag-outline',
      onPress: () => askFor(missing, last.id),
    };
  }

  const action = nextAction();
  // A busy phone may deliver both halves of a double tap before the button's guard is drawn.
  const onPress = useThrottledCallback(action.onPress, DOUBLE_TAP_MS, {
    trailing: false,
  });
  return { button: { ...action, stepId, onPress }, afterAnswer };
}
