import type { ReactElement } from 'react';

import { type Problem, PROBLEMS } from '@stowshot/data';

import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { type OpenShipment, useOnline } from '@app/data';

interface ReasonProps {
  opened: OpenShipment;
  /** Why the person may not work here, if what they asked for exists. */
  refusal: Problem | null | undefined;
}

function Reason({
  opened: { shipment, photos, loading, problem, refresh },
  refusal,
}: ReasonProps): ReactElement {
  const online = useOnline();
  const partial = !shipment || photos.length < shipment.photoCount;

  if (refusal)
    return (
      <EmptyState icon="lock-outline" tone="muted" title={refusal.detail} />
    );
  if (partial && !online)
    return (
      <ErrorState
        offline
        message="This is not on the device yet. Connect to open it."
      />
    );
  if (problem && problem.code !== 'not_found')
    return (
      <ErrorState message={problem.detail} onRetry={() => void refresh()} />
    );
  if (loading || (shipment && partial)) return <LoadingState />;
  return (
    <EmptyState
      icon="image-off-outline"
      tone="muted"
      title={PROBLEMS.not_found.message}
    />
  );
}

/** Takes the place of Capture or Photo Tagging while its shipment loads, or when it cannot open. */
export function Unavailable({
  title,
  ...reason
}: ReasonProps & { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <Reason {...reason} />
    </Screen>
  );
}
