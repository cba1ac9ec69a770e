import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useOutboxCounts, usePullProblem, useReach } from '@app/data';
import {
  makeStyles,
  radius,
  size,
  space,
  type Tone,
  useTheme,
} from '@app/theme';

import { describeOutbox } from '../describe';
import { useLeftByOthers } from '../hooks/useLeftByOthers';

const LABELS: Record<
  ReturnType<typeof useReach>,
  (whatWaits: string) => string
> = {
  online: whatWaits => i18n.t('Uploads: {whatWaits}', { whatWaits }),
  offline: whatWaits => i18n.t('Uploads: offline, {whatWaits}', { whatWaits }),
  serverDown: whatWaits =>
    i18n.t('Uploads: server not answering, {whatWaits}', { whatWaits }),
};

/** The waiting count. It leads to Uploads. */
export function UploadsButton(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const reach = useReach();
  const pullProblem = usePullProblem();
  const counts = useOutboxCounts();
  const left = useLeftByOthers();
  const count =
    left?.count ??
    (counts.needAttention || counts.photos || counts.total || counts.notices);

  let look: { icon: IconName; tone: Tone } = {
    icon: 'cloud-check-outline',
    tone: 'muted',
  };
  if (counts.notices > 0)
    look = { icon: 'information-outline', tone: 'waiting' };
  if (counts.total > 0)
    look = { icon: 'cloud-upload-outline', tone: 'waiting' };
  if (pullProblem) look = { icon: 'alert-outline', tone: 'waiting' };
  if (reach !== 'online') look = { icon: 'cloud-off-outline', tone: 'waiting' };
  if (left) look = { icon: 'account-clock-outline', tone: 'waiting' };
  if (counts.needAttention > 0) look = { icon: 'alert-circle', tone: 'wrong' };

  return (
    <Touchable
      aria-label={LABELS[reach](left?.words ?? describeOutbox(counts))}
      onPress={() => navigation.navigate('Uploads')}
      style={[
        styles.button,
        look.tone !== 'muted' && {
          backgroundColor: colors[`${look.tone}Soft`],
        },
      ]}
    >
      <Icon name={look.icon} color={look.tone} />
      {count > 0 && (
        <Text variant="callout" strong color={look.tone}>
          {i18n.number(count)}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(() => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.sm + space.xxs,
    borderRadius: radius.round,
  },
}));
