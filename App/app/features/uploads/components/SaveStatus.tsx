import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { Progress } from '@app/components/Progress';
import { Text } from '@app/components/Text';
import { useAlert } from '@app/hooks/useAlert';
import { space } from '@app/theme';

import type { Saving } from '../hooks/useSaveToDevice';

interface SaveStatusProps {
  saving: Saving;
  style?: StyleProp<ViewStyle>;
}

/** How far "Save to device" has come, and then what it did. */
export function SaveStatus({
  saving: { progress, outcome },
  style,
}: SaveStatusProps): ReactElement | null {
  useAlert(outcome?.tone === 'done' && outcome.message);
  if (outcome) return <Banner {...outcome} style={style} />;
  if (progress === undefined) return null;
  return (
    <View style={[styles.working, style]}>
      <Text variant="callout" color="muted">
        {i18n.t('Packing photos… {percent}%', {
          percent: Math.floor(progress * 100),
        })}
      </Text>
      <Progress label={i18n.t('Packing photos')} fraction={progress} />
    </View>
  );
}

const styles = StyleSheet.create({ working: { gap: space.sm } });
