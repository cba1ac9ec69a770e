import { type ReactElement, useEffect, useState } from 'react';

import { BRAND, i18n, type SharedShipment, TAGLINE } from '@stowshot/data';

import type { Failure } from './loadShared';
import { NoShipment } from './NoShipment';
import { ShipmentView } from './ShipmentView';

export function SharedPage({
  loading,
}: {
  loading: Promise<SharedShipment | Failure>;
}): ReactElement {
  // Not Suspense, which would hold the page back for 300 ms once its spinner has shown.
  const [outcome, setOutcome] = useState<SharedShipment | Failure>();
  useEffect(() => void loading.then(setOutcome), [loading]);

  if (!outcome)
    return (
      <main className="notice">
        <div
          className="spinner"
          role="progressbar"
          aria-label={i18n.t({ id: 'Loading [a page]', message: 'Loading' })}
        />
      </main>
    );
  return (
    <>
      {typeof outcome === 'string' ? (
        <NoShipment failure={outcome} />
      ) : (
        <ShipmentView shared={outcome} />
      )}
      <footer className="colophon caption">
        <img src="/favicon.svg" alt="" />
        <p>
          <strong>{BRAND.name}</strong> · {TAGLINE()}
        </p>
      </footer>
    </>
  );
}
