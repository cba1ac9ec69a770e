import { type ReactElement, useEffect, useMemo } from 'react';

import {
  formatInZone,
  i18n,
  type SharedShipment,
  zoneLabel,
  zoneOf,
} from '@stowshot/data';

import { Answers } from './Answers';
import { figuresOf } from './figures';
import { Findings } from './Findings';
import { Gallery } from './Gallery';
import { Identity } from './Identity';
import { reloadIfEnded } from './reloadIfEnded';
import { useOpenFigure } from './useOpenFigure';
import { Viewer } from './Viewer';

export function ShipmentView({
  shared,
}: {
  shared: SharedShipment;
}): ReactElement {
  const { organisation, shipment, summary, expiresAt } = shared;
  const { name, logoUrl } = organisation;
  const timeZone = zoneOf(shared);
  const figures = useMemo(() => figuresOf(shared), [shared]);
  const { opened, open, close } = useOpenFigure();
  useEffect(() => {
    document.title = `${shipment.reference} · ${name}`;
  }, [shipment.reference, name]);
  useEffect(() => {
    const check = (): void => void reloadIfEnded();
    // A picture's error does not bubble, so it is caught on the way down.
    document.addEventListener('error', check, true);
    return () => document.removeEventListener('error', check, true);
  }, []);

  return (
    <>
      <header className="sender">
        {logoUrl && (
          <img
            src={logoUrl}
            alt={i18n.t('Logo of {name}', { name })}
            onError={({ currentTarget }) => (currentTarget.hidden = true)}
          />
        )}
        <p>
          <span className="caption">
            {i18n.t({
              id: 'Shared by [above an organisation’s name]',
              message: 'Shared by',
            })}
          </span>{' '}
          <strong>{name}</strong>
        </p>
      </header>
      <main className="shipment">
        <Identity {...shared} />
        <Findings summary={summary} figures={figures} onOpen={open} />
        <Answers steps={summary.steps} onOpen={open} />
        <Gallery figures={figures} onOpen={open} />
        <p className="caption">
          {i18n.t(
            'Times are in the {timeZone} time zone. This link works until {time}.',
            {
              timeZone: zoneLabel(timeZone),
              time: formatInZone(expiresAt, timeZone),
            },
          )}
        </p>
      </main>
      {opened && <Viewer figures={figures} first={opened} onClose={close} />}
    </>
  );
}
