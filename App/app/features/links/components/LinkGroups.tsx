import type { ReactElement } from 'react';

import { i18n, isLinkLive, type Link } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { LoadingState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow } from '@app/components/Row';
import { type ServerList, useOnline } from '@app/data';

import { LinkRow } from './LinkRow';
import { LiveLink } from './LiveLink';

/** The links that still work, and then those that have ended. */
export function LinkGroups({
  links,
}: {
  links: ServerList<Link>;
}): ReactElement {
  const online = useOnline();
  if (links.loading) return <LoadingState label={i18n.t('Loading links')} />;
  const live = links.items.filter(isLinkLive);
  const ended = links.items.filter(link => !live.includes(link));

  return (
    <>
      {online && links.problem && (
        <Banner
          inset
          tone="wrong"
          message={links.problem.detail}
          action={{
            label: i18n.t('Try again'),
            onPress: () => void links.refresh(),
          }}
        />
      )}
      {live.length > 0 && (
        <Group label={i18n.t('Active links')}>
          {live.map(link => (
            <LiveLink key={link.id} link={link} />
          ))}
        </Group>
      )}
      {ended.length > 0 && (
        <Group label={i18n.t('Expired and revoked')}>
          {ended.map(link => (
            <LinkRow key={link.id} link={link} />
          ))}
        </Group>
      )}
      {links.hasMore && (
        <Group>
          <MoreRow label={i18n.t('Show older links')} list={links} />
        </Group>
      )}
    </>
  );
}
