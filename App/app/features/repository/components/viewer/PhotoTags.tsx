import { useNavigation, useNavigationState } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';

import {
  deletedItems,
  i18n,
  indexItems,
  photoRefusal,
  savedTagError,
  type Step,
} from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import {
  type LocalPhoto,
  type LocalShipment,
  useAllSteps,
  useUser,
} from '@app/data';

import { ValueRow } from './ValueRow';

interface PhotoTagsProps {
  photo: LocalPhoto;
  shipment: LocalShipment | undefined;
  steps: Step[];
}

export function PhotoTags({
  photo,
  shipment,
  steps,
}: PhotoTagsProps): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const allSteps = useAllSteps();
  const items = indexItems([...allSteps, ...steps]);
  const tags = photo.tags
    .flatMap(tag => {
      const item = items.get(tag.tagItemId);
      return item ? { item, tag } : [];
    })
    .sort((a, b) => a.item.order - b.item.order);
  const deletedIds = steps
    .flatMap(step => deletedItems(step, allSteps))
    .map(({ id }) => id);
  const [deleted, live] = partition(tags, ({ item }) =>
    deletedIds.includes(item.id),
  );
  const renderTag = ({ item, tag }: (typeof tags)[number]): ReactElement => (
    <ValueRow
      key={item.id}
      label={item.label}
      item={item}
      tag={tag}
      error={savedTagError(item, tag)}
    />
  );

  // A form that is open underneath may hold unsaved values, which a second one would not know of.
  const formIsOpen = useNavigationState(({ routes }) =>
    routes.some(route => route.name === 'PhotoTagging'),
  );
  const mayTag =
    user && shipment && !photoRefusal(user, 'tag', photo, shipment);

  return (
    <>
      <Group label={i18n.t('Tags')}>
        {live.map(renderTag)}
        {tags.length === 0 && <Row label={i18n.t('No tags on this photo')} />}
        {mayTag && !formIsOpen && (
          <Row
            kind="action"
            icon="pencil-outline"
            label={i18n.t('Edit tags')}
            onPress={() =>
              navigation.navigate('PhotoTagging', {
                shipmentId: photo.shipmentId,
                photoId: photo.id,
              })
            }
          />
        )}
      </Group>
      {deleted.length > 0 && (
        <Group label={i18n.t('Deleted from the master')}>
          {deleted.map(renderTag)}
        </Group>
      )}
    </>
  );
}
