import { type ReactElement, useEffect } from 'react';
import { StatusBar } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { ThemeProvider } from 'react-native-paper';

import { dayInZone, idSchema } from '@stowshot/data';

import { useLocalPhotos, useServerData, useSiteClock } from '@app/data';
import { useDevice } from '@app/device';
import { MoreFailedBanner } from '@app/features/uploads/components/MoreFailedBanner';
import type { ScreenProps } from '@app/navigation/routes';
import { darkTheme } from '@app/theme';

import { MissingPhoto } from '../components/viewer/MissingPhoto';
import { PhotoViewer } from '../components/viewer/PhotoViewer';
import { useAddressedFilter } from '../hooks/useAddressedFilter';
import { useNeighbours } from '../hooks/useNeighbours';
import { useRepositoryPhotos } from '../hooks/useRepositoryPhotos';
import { isFiltered } from '../repositoryFilter';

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
  const list = useRepositoryPhotos(filter, { fresh: false });

  const { photos, deletedIds } = useLocalPhotos();
  const known = photos.get(photoId);
  const mayExist =
    idSchema.safeParse(photoId).success && !deletedIds.has(photoId);
  const lookup = useServerData(
    'getPhoto',
    !known && mayExist ? { id: photoId } : null,
  );
  const record = known ?? (lookup.problem ? undefined : lookup.data);
  const photo = record ?? list.items.find(({ id }) => id === photoId);

  const filtered = !!filter && isFiltered(filter);
  const { among, tooFar } = useNeighbours(list, photo, filtered);
  // Leaving out the later days brings such a photo near the top of its search.
  const { timeZone } = useSiteClock(filter?.siteId);
  const to = tooFar && photo && dayInZone(photo.takenAt, timeZone);
  useEffect(() => {
    if (to) navigation.setParams({ to });
  }, [navigation, to]);

  return (
    <ThemeProvider theme={darkTheme}>
      {onTop && <StatusBar barStyle="light-content" />}
      {photo ? (
        <PhotoViewer
          photo={photo}
          record={record}
          lookup={lookup}
          query={q}
          among={among}
          notice={among && <MoreFailedBanner inset list={list} />}
          onShow={next =>
            navigation.setParams({
              photoId: next.id,
              shipmentId: among ? undefined : next.shipmentId,
            })
          }
        />
      ) : (
        <MissingPhoto {...lookup} />
      )}
    </ThemeProvider>
  );
}
