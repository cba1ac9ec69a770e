import type { ReactElement } from 'react';

import { type Problem, PROBLEMS } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { type OpenShipment, useOnline } from '@app/data';

import { MissingShipment } from './MissingShipment';

interface UnavailableProps {
  title: string;
  opened: OpenShipment;
  /** Why the person may not work here, if what they asked for exists. */
  refusal: Problem | null | undefined;
}

/** Takes the place of a screen that changes a shipment, while that loads or when the screen cannot open. */
export function Unavailable({
  title,
  opened,
  refusal,
}: UnavailableProps): ReactElement {
  const online = useOnline();
  const { shipment, photos, problem } = opened;

  function reason(): ReactElement {
    if (refusal)
      return <EmptyState icon="lock-outline" title={refusal.detail} />;
    if (!shipment) return <MissingShipment {...opened} />;
    if (photos.length < shipment.photoCount)
      return <MissingShipment {...opened} loading={online && !problem} />;
    return (
      <EmptyState
        icon="image-off-outline"
        title={PROBLEMS.not_found.message()}
      />
    );
  }
  return <Screen title={title}>{reason()}</Screen>;
}
