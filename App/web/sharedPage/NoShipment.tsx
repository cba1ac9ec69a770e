import {
  mdiClockOutline,
  mdiCloudOffOutline,
  mdiLinkVariant,
  mdiLinkVariantOff,
} from '@mdi/js';
import type { ReactElement } from 'react';

import { Glyph } from './Glyph';
import type { Failure } from './loadShared';

const NOTICES = {
  ended: {
    icon: mdiLinkVariantOff,
    title: 'This link no longer works',
    advice:
      'It has expired, or has been withdrawn. If you still need the photos, ask the person who sent it for a new one.',
  },
  paused: {
    icon: mdiClockOutline,
    title: 'This shipment has been reopened',
    advice:
      'Keep this link. It shows the photos again once the shipment has been submitted anew.',
  },
  mistyped: {
    icon: mdiLinkVariant,
    title: 'This link is not quite right',
    advice:
      'Part of it may have been lost on the way. Open it again from the message that it came in, or ask the sender for a new one.',
  },
  unreachable: {
    icon: mdiCloudOffOutline,
    title: 'The photos could not be loaded',
    advice: 'Check your connection, or try again in a moment.',
  },
} satisfies Record<Failure, object>;

export function NoShipment({ failure }: { failure: Failure }): ReactElement {
  const { icon, title, advice } = NOTICES[failure];
  return (
    <main className="notice">
      <div className="emblem">
        <Glyph path={icon} />
      </div>
      <h1>{title}</h1>
      <p className="muted">{advice}</p>
      {failure === 'unreachable' && (
        <button className="action" onClick={() => location.reload()}>
          Try again
        </button>
      )}
    </main>
  );
}
