import { useEffect, useEffectEvent, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useThrottledCallback } from 'use-debounce';

import { holdsUpSubmit, isNumberKind, missingItems } from '@stowshot/data';

import type { Action } from '@app/components/Button';
import { DOUBLE_TAP_MS } from '@app/components/TapGuard';
import { type OpenShipment, useOnline } from '@app/data';
import type { Onward } from '@app/features/camera/components/ShutterPanel';
import type { ScreenProps } from '@app/navigation/routes';

/**
 * The button beside the shutter while the camera stays open. A step that lacks a required tag is left by way of its
 * last photo's tags, and saving them moves on. Someone who cancels there is not asked again about that photo.
 */
export function useOnward(
  { navigation, route }: ScreenProps<'Capture'>,
  { shipment, steps, photos }: OpenShipment,
): Onward {
  const { shipmentId, stepId } = route.params;
  const online = useOnline();
  const focused = useIsFocused();
  const [askedAbout, setAskedAbout] = useState<string>();

  const place = steps.findIndex(({ id }) => id === stepId);
  const [step, nextStep] = [steps[place], steps[place + 1]];
  const photoId = photos.filter(photo => photo.stepId === stepId).at(-1)?.id;
  const asked = photoId !== undefined && photoId === askedAbout;
  const missing = step && shipment ? missingItems(step, shipment) : [];

  function moveOn(): void {
    setAskedAbout(undefined);
    if (nextStep) navigation.setParams({ stepId: nextStep.id });
    else navigation.goBack();
  }

  const onReturn = useEffectEvent(() => {
    if (asked && step && shipment && !holdsUpSubmit(step, shipment)) moveOn();
  });
  useEffect(() => {
    if (focused) onReturn();
  }, [focused]);

  function nextAction(): Required<Action> {
    if (!photoId || asked || missing.length === 0) {
      return nextStep
        ? { label: 'Next step', icon: 'arrow-right', onPress: moveOn }
        : { label: 'Done', icon: 'check', onPress: moveOn };
    }

    const readable = online && missing.some(({ kind }) => isNumberKind(kind));
    return {
      label: readable ? 'AI fill' : 'Add tags',
      icon: readable ? 'creation' : 'tag-outline',
      onPress() {
        setAskedAbout(photoId);
        navigation.navigate('PhotoTagging', {
          shipmentId,
          photoId,
          ...(readable && { aiFill: 'true' }),
        });
      },
    };
  }

  const action = nextAction();
  // A busy phone may deliver both halves of a double tap before the button's guard is drawn.
  const onPress = useThrottledCallback(action.onPress, DOUBLE_TAP_MS, {
    trailing: false,
  });
  return { ...action, stepId, onPress };
}
