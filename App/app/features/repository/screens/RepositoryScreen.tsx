import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { i18n, LIMITS } from '@stowshot/data';

import { Screen } from '@app/components/Screen';
import { useHasUploads } from '@app/data';
import { LocalOnlyBanner } from '@app/features/uploads/components/LocalOnlyBanner';
import { UploadsButton } from '@app/features/uploads/components/UploadsButton';
import { useSettled } from '@app/hooks/useSettled';
import type { TabScreenProps } from '@app/navigation/routes';
import { space } from '@app/theme';

import { FilterBar } from '../components/filters/FilterBar';
import { NoPhotos } from '../components/grid/NoPhotos';
import { PhotoGrid } from '../components/grid/PhotoGrid';
import { useAddressedFilter } from '../hooks/useAddressedFilter';
import { useRepositoryPhotos } from '../hooks/useRepositoryPhotos';
import { isFiltered, NO_FILTER } from '../repositoryFilter';

export function RepositoryScreen({
  navigation,
  route,
}: TabScreenProps<'Repository'>): ReactElement {
  const hasUploads = useHasUploads();
  const typed = route.params?.q ?? '';
  const settled = useSettled(typed);
  const filter = useAddressedFilter({ ...route.params, q: typed && settled });
  const list = useRepositoryPhotos(filter);

  const open = useCallback(
    (photoId: string) =>
      navigation.navigate('PhotoViewer', { photoId, ...filter }),
    [navigation, filter],
  );
  const showAll = (): void => navigation.setParams(NO_FILTER);

  return (
    <Screen
      title={i18n.t({
        id: 'Repository [the tab of all photos]',
        message: 'Repository',
      })}
      width="full"
      scroll={false}
      actions={hasUploads && <UploadsButton />}
      search={{
        label: i18n.t('Search by reference, tag value or printed text'),
        placeholder: i18n.t('Reference, number, tag or text'),
        maxLength: LIMITS.searchLength,
        value: typed,
        onChange: text => navigation.setParams({ q: text || undefined }),
      }}
      toolbar={
        <FilterBar
          filter={filter}
          onChange={change => navigation.setParams(change)}
        />
      }
    >
      {list.items.length > 0 && (
        <LocalOnlyBanner list={list} style={styles.banner} />
      )}
      <PhotoGrid
        // Another filter starts again from the top.
        key={JSON.stringify(filter)}
        list={list}
        siteId={filter.siteId}
        empty={
          <NoPhotos
            list={list}
            onShowAll={isFiltered(filter) ? showAll : undefined}
          />
        }
        onOpen={open}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginVertical: space.xs },
});
