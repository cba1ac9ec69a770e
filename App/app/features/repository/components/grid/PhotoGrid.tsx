import { type ReactElement, useMemo } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { LoadingState } from '@app/components/EmptyState';
import { ListEnd } from '@app/components/ListEnd';
import { Text } from '@app/components/Text';
import {
  type ListedPhoto,
  type ServerList,
  useLocalShipments,
} from '@app/data';
import { useMeasuredWidth } from '@app/hooks/useMeasuredWidth';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, size, space, typography } from '@app/theme';
import { dayHeading } from '@app/utils/days';

import { type GridRow, gridRows, isHeading } from '../../gridRows';
import { useCalendar } from '../../hooks/useCalendar';
import { useStepNames } from '../../hooks/useStepNames';
import { GridTile } from './GridTile';

const DENSITY = {
  phone: { leastTile: size.thumbnail, gap: space.xs },
  tablet: { leastTile: size.thumbnail * 1.6, gap: space.sm },
  desk: { leastTile: size.thumbnail * 1.9, gap: space.sm },
};

interface PhotoGridProps {
  list: ServerList<ListedPhoto>;
  /** The site that the list is filtered by. */
  siteId: string | undefined;
  empty: ReactElement;
  onOpen: (photoId: string) => void;
}

/** An endless grid under day headings. Only the rows near the window exist. */
export function PhotoGrid({
  list,
  siteId,
  empty,
  onOpen,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const { timeZone, today, zoneNote } = useCalendar(siteId);
  const shipments = useLocalShipments();
  const stepNameOf = useStepNames(list.items);
  const refreshControl = useRefreshControl(list.refresh);
  const { fontScale } = useWindowDimensions();
  const widthClass = useWidthClass();
  const [width, onLayout] = useMeasuredWidth();

  const { leastTile, gap } = DENSITY[widthClass];
  const columns = Math.floor((width + gap) / (leastTile + gap));
  const tileWidth = (width + gap) / columns - gap;
  const rows = useMemo(() => {
    if (columns === 0) return [];
    const { heading, caption } = typography;
    return gridRows(list.items, timeZone, {
      columns,
      headingHeight: Math.ceil(heading.lineHeight * fontScale + space.lg),
      rowHeight: Math.ceil(
        tileWidth + 2 * caption.lineHeight * fontScale + space.lg,
      ),
    });
  }, [list.items, timeZone, columns, tileWidth, fontScale]);

  // The list counts its own header among its children.
  const headings = useMemo(
    () => rows.flatMap((row, index) => (isHeading(row) ? index + 1 : [])),
    [rows],
  );

  const renderRow = (row: GridRow): ReactElement => (
    <View style={[styles.row, { height: row.length, gap }]}>
      {list.items.slice(row.start, row.end).map(photo => (
        <GridTile
          key={photo.id}
          photo={photo}
          reference={
            shipments.get(photo.shipmentId)?.reference ??
            photo.shipmentReference
          }
          stepName={stepNameOf(photo)}
          siteId={siteId}
          width={tileWidth}
          showTime={widthClass !== 'phone'}
          onOpen={onOpen}
        />
      ))}
      {row === rows.at(-1) && <ListEnd onDrawn={list.loadMore} />}
      {isHeading(row) && (
        <Text
          variant="heading"
          heading={2}
          numberOfLines={1}
          style={styles.day}
        >
          {dayHeading(row.day, today)}
        </Text>
      )}
      {isHeading(row) && !!zoneNote && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          style={styles.day}
        >
          {zoneNote}
        </Text>
      )}
    </View>
  );

  return (
    <FlatList
      data={rows}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={(all, index) => {
        const { offset = 0, length = 0 } = all?.[index] ?? {};
        return { index, offset, length };
      }}
      // Measured inside the list, whose scroll bar may take some of its width.
      ListHeaderComponent={<View onLayout={onLayout} />}
      ListEmptyComponent={list.items.length === 0 ? empty : null}
      ListFooterComponent={
        list.loadingMore ? (
          <LoadingState label={i18n.t('Loading more photos')} />
        ) : null
      }
      stickyHeaderIndices={headings}
      // Android's default would be switched off as the first heading arrives, and that switch crashes the app.
      removeClippedSubviews={false}
      initialNumToRender={6}
      windowSize={5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  rows: { flexGrow: 1, paddingHorizontal: space.lg },
  row: { flexDirection: 'row', backgroundColor: colors.background },
  day: { alignSelf: 'center' },
}));
