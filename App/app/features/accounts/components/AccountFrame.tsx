import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { type Action, Button } from '@app/components/Button';
import { Frame } from '@app/components/Frame';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, size, space } from '@app/theme';

import { BrandPanel } from './BrandPanel';

interface AccountFrameProps {
  title: string;
  lead?: string;
  /** Other ways on, under the form. */
  links?: Action[];
  children?: ReactNode;
}

/** The frame of every screen that comes before the tabs: the brand, above or beside one short form. */
export function AccountFrame({
  title,
  lead,
  links = [],
  children,
}: AccountFrameProps): ReactElement {
  const styles = useStyles();
  const width = useWidthClass();
  const onDesk = width === 'desk';

  return (
    <Frame header={null} width={onDesk ? 'full' : 'readable'}>
      <View style={[styles.card, onDesk && styles.sideBySide]}>
        <BrandPanel />
        <View style={[styles.pane, styles[width]]}>
          <View style={styles.column}>
            <View style={styles.words}>
              <Text
                variant={width === 'phone' ? 'title' : 'largeTitle'}
                heading={1}
              >
                {title}
              </Text>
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
  pane: { alignItems: 'center', justifyContent: 'center' },
  phone: { padding: space.lg, paddingTop: space.xl },
  tablet: { padding: space.xxl },
  desk: { width: '45%', padding: space.xxl },
  column: { width: '100%', maxWidth: size.dialog, gap: space.lg },
  words: { gap: space.xs },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
}));
