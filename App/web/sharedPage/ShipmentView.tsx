import { type ReactElement, useEffect, useMemo } from 'react';

import { formatInZone, type SharedShipment, zoneLabel } from '@stowshot/data';

import { figuresOf } from './figures';
import { Findings } from './Findings';
import { StepCards } from './StepCards';
import { Summary } from './Summary';
import { useOpenFigure } from './useOpenFigure';
import { Viewer } from './Viewer';

export function ShipmentView({
  shared,
}: {
  shared: SharedShipment;
}): ReactElement {
  const { organisation, shipment, steps, expiresAt } = shared;
  const { name, logoUrl, timeZone } = organisation;
  const figures = useMemo(() => figuresOf(shared), [shared]);
  const { opened, open, close } = useOpenFigure();
  useEffect(() => {
    document.title = `${shipment.reference} · ${name}`;
  }, [shipment.reference, name]);

  return (
    <>
      <header className="sender">
        {logoUrl && (
          <img
            src={logoUrl}
            alt={`Logo of ${name}`}
            onError={({ currentTarget }) => (currentTarget.hidden = true)}
          />
        )}
        <p>
          <span className="caption">Shared by</span> <strong>{name}</strong>
        </p>
      </header>
      <main className="shipment">
        <Summary {...shared} />
        <div className="stack">
          <Findings shipment={shipment} figures={figures} onOpen={open} />
          <StepCards steps={steps} figures={figures} onOpen={open} />
          <p className="caption aside">
            Times are in the {zoneLabel(timeZone)} time zone. This link works
            until {formatInZone(expiresAt, timeZone)}.
          </p>
        </div>
      </main>
      {opened && <Viewer figures={figures} first={opened} onClose={close} />}
    </>
  );
}
