import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { i18n } from '@stowshot/data';

import { LoadingState } from '@app/components/EmptyState';
import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import type { PdfViewProps } from '@app/device';
import { makeStyles, radius, size, space } from '@app/theme';

import { openViewer, type Position, type Viewer } from './openViewer';

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'auto',
  outlineOffset: -size.ring,
};
/** Lets the last page scroll clear of the controls. */
const PAGES: CSSProperties = { paddingBottom: size.touch + space.xl };

export function PdfView({
  document: { uri, fileName },
  onError,
}: PdfViewProps): ReactElement {
  const styles = useStyles();
  const container = useRef<HTMLDivElement>(null);
  const viewer = useRef<Viewer>(null);
  const [position, setPosition] = useState<Position>();
  const fail = useEffectEvent(onError);

  useEffect(() => {
    if (!container.current) return;
    const opened = openViewer(container.current, uri, setPosition, error =>
      fail(error),
    );
    viewer.current = opened;
    return () => opened.close();
  }, [uri]);

  return (
    <View style={styles.view}>
      <div
        ref={container}
        role="document"
        aria-label={fileName}
        tabIndex={0}
        style={SCROLLER}
      >
        <div className="pdfViewer" style={PAGES} />
      </div>
      {!position && <LoadingState label={i18n.t('Opening the report')} />}
      {position && (
        <View style={styles.controls}>
          <IconButton
            icon="magnify-minus-outline"
            label={i18n.t('Zoom out')}
            onPress={() => viewer.current?.zoom(-1)}
          />
          <Text variant="callout">
            {i18n.t('Page {page} of {pageCount}', {
              page: position.page,
              pageCount: position.pageCount,
            })}
          </Text>
          <IconButton
            icon="magnify-plus-outline"
            label={i18n.t('Zoom in')}
            onPress={() => viewer.current?.zoom(1)}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  view: { flex: 1, marginTop: space.sm },
  controls: {
    position: 'absolute',
    bottom: space.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
    boxShadow: `0 ${space.xxs}px ${space.md}px ${colors.shadow}`,
  },
}));
