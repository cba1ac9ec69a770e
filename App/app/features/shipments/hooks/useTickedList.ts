import { useEffect, useRef, useState } from 'react';

import { i18n, LIMITS, type Shipment } from '@stowshot/data';

import { notify, notifyOfError } from '@app/components/Notice';
import {
  type LocalShipment,
  type ServerList,
  type ShipmentQuery,
  useBackend,
  useOnline,
  useShipmentList,
} from '@app/data';

/** The server closes, assigns or exports this many in one request, all or none. */
const MOST_TICKS = LIMITS.pageRows;
const NONE: ReadonlyMap<string, Shipment> = new Map();

export interface Ticks {
  ids: Pick<ReadonlySet<string>, 'has'>;
  /** The ticked shipments, as the list shows them now. */
  shipments: LocalShipment[];
  /** True once no more can be ticked. */
  all: boolean | 'mixed';
  set: (shipments: readonly Shipment[], ticked: boolean) => void;
  /** Ticks all that match, loaded or not. If they are ticked already, it unticks them. */
  toggleAll: () => void;
  clear: () => void;
}

function sayThatMoreMatch(): void {
  notify(
    i18n.t('Only {most} shipments can be ticked at a time', {
      most: MOST_TICKS,
    }),
    'waiting',
  );
}

/** The list and its ticks. A ticked shipment is always in the list: one that stops matching loses its tick. */
export function useTickedList(query: ShipmentQuery): {
  list: ServerList<LocalShipment>;
  ticks: Ticks;
} {
  const backend = useBackend();
  const online = useOnline();
  const [ticked, setTicked] = useState(NONE);
  const latest = useRef(ticked);
  const list = useShipmentList(query, ticked);
  const shipments = list.items.filter(({ id }) => ticked.has(id));

  function store(next: typeof ticked): void {
    latest.current = next;
    setTicked(next);
  }

  useEffect(() => {
    if (latest.current === ticked && shipments.length < ticked.size)
      store(new Map(shipments.map(shipment => [shipment.id, shipment])));
  });

  function set(changed: readonly Shipment[], tick: boolean): void {
    const next = new Map(latest.current);
    for (const shipment of changed) {
      if (tick) next.set(shipment.id, shipment);
      else next.delete(shipment.id);
    }
    if (next.size > MOST_TICKS) sayThatMoreMatch();
    store(new Map([...next].slice(0, MOST_TICKS)));
  }

  async function tickAll(): Promise<void> {
    set(list.items, true);
    if (!online) return;
    // Even a short list may be only the device's part, with the server's still on its way.
    const before = latest.current;
    const { items, nextCursor } = await backend.call('listShipments', {
      ...query,
      limit: MOST_TICKS,
    });
    // The person has ticked otherwise meanwhile, or has stopped.
    if (latest.current !== before) return;
    set(items, true);
    if (nextCursor) sayThatMoreMatch();
  }

  const clear = (): void => store(new Map());
  const isFull = shipments.length >= Math.min(list.items.length, MOST_TICKS);
  const all = shipments.length > 0 && (isFull || 'mixed');
  return {
    list,
    ticks: {
      ids: ticked,
      shipments,
      all,
      set,
      clear,
      toggleAll: () =>
        all === true ? clear() : void tickAll().catch(notifyOfError),
    },
  };
}
