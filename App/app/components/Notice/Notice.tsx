import { View } from 'react-native';
import type { ReactElement } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, TONE_ICONS } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { makeStyles, radius, raisedTheme, size, space } from '@app/theme';

import type { PostedNotice } from './notify';

type NoticeProps = Pick<PostedNotice, 'message' | 'tone'>;

/** Dark in both themes, so that it stands out from the cards that it floats over. */
export function Notice(props: NoticeProps): ReactElement {
  return (
    <ThemeProvider theme={raisedTheme}>
      <Card {...props} />
    </ThemeProvider>
  );
}

function Card({ message, tone }: NoticeProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.place, { marginTop: top }]}>
      <View style={styles.notice}>
        <Icon name={TONE_ICONS[tone]} color={tone} />
        <Text variant="callout" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  notice: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: size.sheet,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
  message: { flexShrink: 1 },
}));
