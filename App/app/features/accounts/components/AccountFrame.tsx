import { useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { type Action, Button } from '@app/components/Button';
import { Frame } from '@app/components/Frame';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, size, space } from '@app/theme';

import { BrandPanel } from './BrandPanel';

interface AccountFrameProps {
  title: string;
  /** A small control at the end of the title's line. */
  besideTitle?: ReactNode;
  lead?: string;
  /** Other ways on, under the form. */
  links?: Action[];
  children?: ReactNode;
}

/** The frame of every screen that comes before the tabs: the brand, above or beside one short form. */
export function AccountFrame({
  title,
  besideTitle,
  lead,
  links = [],
  children,
}: AccountFrameProps): ReactElement {
  const styles = useStyles();
  const width = useWidthClass();
  const window = useWindowDimensions();
  const sideBySide = width !== 'phone' && window.width > window.height;

  return (
    <Frame header={null} width={sideBySide ? 'full' : 'readable'}>
      <View style={[styles.card, sideBySide && styles.sideBySide]}>
        <BrandPanel beside={sideBySide} />
        <View
          style={[
            styles.pane,
            width === 'phone' && styles.tight,
            sideBySide && styles.beside,
          ]}
        >
          <View style={[styles.column, sideBySide && styles.narrow]}>
            <View style={styles.words}>
              <View style={styles.titleLine}>
                <Text
                  style={styles.title}
                  variant={width === 'phone' ? 'title' : 'largeTitle'}
                  heading={1}
                >
                  {title}
                </Text>
                {besideTitle}
              </View>
              {!!lead && (
                <Text variant="callout" color="muted">
                  {lead}
                </Text>
              )}
            </View>
            {children}
            <View style={styles.links}>
              {links.map(link => (
                <Button key={link.label} kind="plain" {...link} />
              ))}
            </View>
          </View>
        </View>
      </View>
    </Frame>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    margin: space.lg,
    marginTop: space.sm,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  sideBySide: { flexGrow: 1, flexDirection: 'row' },
  pane: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xxl,
    paddingHorizontal: space.xxxl,
  },
  tight: {
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    paddingTop: space.xl,
  },
  beside: { width: '45%', paddingHorizontal: space.xxl },
  column: { width: '100%', gap: space.lg },
  narrow: { maxWidth: size.dialog },
  words: { gap: space.xs },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
