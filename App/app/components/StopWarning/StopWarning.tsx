import { type ReactElement, type ReactNode, use, useEffect } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Overlay } from '@app/components/Overlay';
import { TapGuard } from '@app/components/TapGuard';
import { Text } from '@app/components/Text';
import { DeviceContext } from '@app/device';
import { useIsSideways } from '@app/hooks/useIsSideways';
import { makeStyles, radius, size, space } from '@app/theme';

interface StopWarningProps {
  /** For each thing that is wrong: what was expected and what to do, then what was found. */
  warnings: readonly { headline: string; detail: string }[];
  /** Also called on Escape and on Android's Back. */
  onCheckAgain: () => void;
  onRecordAnyway: () => void;
  /** The evidence, such as a crop of the photo. */
  children?: ReactNode;
}

/** Stops an operator who is about to record a mistake. It is read at arm's length, and answered with a glove. */
export function StopWarning({
  warnings,
  onCheckAgain,
  onRecordAnyway,
  children,
}: StopWarningProps): ReactElement {
  const styles = useStyles();
  const device = use(DeviceContext);
  // Sideways or above a keyboard, the band and the buttons would leave no room for the words.
  const isLow = useWindowDimensions().height < size.sheet;
  const isSideways = useIsSideways();
  const answerStyle = isSideways && styles.answerBeside;
  useEffect(() => {
    device?.vibrate('error');
  }, [device]);

  return (
    <Overlay
      insistent
      label={i18n.t({ id: 'Stop [a warning: do not go on]', message: 'Stop' })}
      placement="center"
      onClose={onCheckAgain}
    >
      <View style={styles.dialog}>
        <ScrollView>
          <View style={[styles.band, isLow && styles.lowBand]}>
            <Icon
              name="alert-circle"
              color="card"
              size={isLow ? size.icon : size.iconLarge}
            />
            <Text
              variant={isLow ? 'title' : 'largeTitle'}
              color="card"
              heading={2}
            >
              {i18n.t({
                id: 'Stop [a warning: do not go on]',
                message: 'Stop',
              })}
            </Text>
          </View>
          <View
            role="alert"
            style={[styles.warnings, isLow && styles.lowWarnings]}
          >
            {warnings.map(({ headline, detail }) => (
              <View key={headline + detail} style={styles.warning}>
                <Text variant="title">{headline}</Text>
                <Text>{detail}</Text>
              </View>
            ))}
            {children}
          </View>
        </ScrollView>
        <View
          style={[
            styles.answers,
            isLow && styles.lowAnswers,
            isSideways && styles.answersBeside,
          ]}
        >
          <Button
            large
            label={i18n.t('Check again')}
            onPress={onCheckAgain}
            style={answerStyle}
          />
          <Button
            large
            kind="destructive"
            label={i18n.t('Record anyway')}
            onPress={onRecordAnyway}
            style={answerStyle}
          />
          <TapGuard fromStart />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.sheet,
    overflow: 'hidden',
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    backgroundColor: colors.wrong,
  },
  warnings: { padding: space.xl, paddingBottom: space.sm, gap: space.xl },
  warning: { gap: space.sm },
  answers: { padding: space.xl, paddingTop: space.lg, gap: space.lg },
  lowBand: { paddingVertical: space.xs },
  lowWarnings: { paddingTop: space.sm },
  lowAnswers: {
    paddingTop: space.sm,
    paddingBottom: space.md,
    rowGap: space.sm,
  },
  answersBeside: { flexDirection: 'row' },
  answerBeside: { flex: 1 },
}));
