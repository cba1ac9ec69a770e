import {
  mdiClockOutline,
  mdiCloudOffOutline,
  mdiLinkVariant,
  mdiLinkVariantOff,
} from '@mdi/js';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Glyph } from './Glyph';
import type { Failure } from './loadShared';

const NOTICES = {
  ended: {
    icon: mdiLinkVariantOff,
    title: () => i18n.t('This link no longer works'),
    advice: () =>
      i18n.t(
        'It has expired, or has been withdrawn. If you still need the photos, ask the person who sent it for a new one.',
      ),
  },
  paused: {
    icon: mdiClockOutline,
    title: () => i18n.t('This shipment has been reopened'),
    advice: () =>
      i18n.t(
        'Keep this link. It shows the photos again once the shipment has been submitted anew.',
      ),
  },
  mistyped: {
    icon: mdiLinkVariant,
    title: () => i18n.t('This link is not quite right'),
    advice: () =>
      i18n.t(
        'Part of it may have been lost on the way. Open it again from the message that it came in, or ask the sender for a new one.',
      ),
  },
  unreachable: {
    icon: mdiCloudOffOutline,
    title: () => i18n.t('The photos could not be loaded'),
    advice: () => i18n.t('Check your connection, or try again in a moment.'),
  },
} satisfies Record<Failure, object>;

export function NoShipment({ failure }: { failure: Failure }): ReactElement {
  const { icon, title, advice } = NOTICES[failure];
  return (
    <main className="notice">
      <div className="emblem">
        <Glyph path={icon} />
      </div>
      <h1>{title()}</h1>
      <p className="muted">{advice()}</p>
      {failure === 'unreachable' && (
        <button className="action" onClick={() => location.reload()}>
          {i18n.t('Try again')}
        </button>
      )}
    </main>
  );
}
