import { mdiChevronRight, mdiFlag } from '@mdi/js';
import type { ReactElement } from 'react';

import {
  describeFlag,
  describeFlags,
  type SharedShipment,
} from '@stowshot/data';

import { Abridged } from './Abridged';
import { type Figure, nameOf, type OpenFigure } from './figures';
import { Glyph } from './Glyph';

interface FindingsProps {
  shipment: SharedShipment['shipment'];
  figures: Figure[];
  onOpen: OpenFigure;
}

/** Damage and failed checks, which is what most visitors have come for. */
export function Findings({
  shipment,
  figures,
  onOpen,
}: FindingsProps): ReactElement | null {
  const flagged = figures.filter(figure => figure.flags.length > 0);
  if (flagged.length === 0) return null;
  return (
    <section className="card findings">
      <h2>
        <Glyph path={mdiFlag} />
        {describeFlags(shipment)}
      </h2>
      <Abridged>
        {flagged.map(figure => (
          <button key={figure.id} onClick={() => onOpen(figure)}>
            <img loading="lazy" src={figure.thumbUrl} alt="" />
            <span className="words">
              {figure.flags.map((flag, index) => (
                <span key={index}>{describeFlag(flag)}</span>
              ))}
              <span className="caption">{nameOf(figure)}</span>
            </span>
            <Glyph path={mdiChevronRight} />
          </button>
        ))}
      </Abridged>
    </section>
  );
}
