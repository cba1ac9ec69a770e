import { type ReactElement, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { ThemeProvider } from 'react-native-paper';

import { idSchema } from '@stowshot/data';

import { useLocalPhotos, useServerData } from '@app/data';
import { useDevice } from '@app/device';
import type { ScreenProps } from '@app/navigation/routes';
import { darkTheme } from '@app/theme';

import { MissingPhoto } from '../components/viewer/MissingPhoto';
import { PhotoViewer } from '../components/viewer/PhotoViewer';
import { useAddressedFilter } from '../hooks/useAddressedFilter';
import { useRepositoryPhotos } from '../hooks/useRepositoryPhotos';

const PHOTOS_AHEAD = 10;

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const onTop = useIsFocused();
  const device = useDevice();
  useEffect(() => {
    if (!onTop) return;
    return device.watchKeys?.(key => key === 'Escape' && navigation.goBack());
  }, [device, navigation, onTop]);

  const { photoId, shipmentId, q } = route.params;
  const addressed = useAddressedFilter(route.params);
  const filter = shipmentId ? null : addressed;
  // Asking afresh would cut the grid underneath back to its first page.
  const { items, loadMore, problem } = useRepositoryPhotos(filter, {
    fresh: false,
  });
  const place = items.findIndex(({ id }) => id === photoId);
  const nearEnd = place >= 0 && place + PHOTOS_AHEAD >= items.length;
  useEffect(() => {
    if (nearEnd && !problem) loadMore();
  }, [nearEnd, problem, loadMore]);

  const { photos, deletedIds } = useLocalPhotos();
  const known = photos.get(photoId);
  const mayExist =
    idSchema.safeParse(photoId).success && !deletedIds.has(photoId);
  const lookup = useServerData(
    'getPhoto',
    !known && mayExist ? { id: photoId } : null,
  );
  const record = known ?? (lookup.problem ? undefined : lookup.data);
  const photo = record ?? items[place];

  return (
    <ThemeProvider theme={darkTheme}>
      {onTop && <StatusBar barStyle="light-content" />}
      {photo ? (
        <PhotoViewer
          photo={photo}
          record={record}
          lookup={lookup}
          query={q}
          among={place >= 0 ? items : undefined}
          onShow={next =>
            navigation.setParams({
              photoId: next.id,
              shipmentId: place >= 0 ? undefined : next.shipmentId,
            })
          }
        />
      ) : (
        <MissingPhoto {...lookup} />
      )}
    </ThemeProvider>
  );
}
