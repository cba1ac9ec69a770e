import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { i18n, type TagItem } from '@stowshot/data';

import { Chip } from '@app/components/Chip';
import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { ValueChips } from '@app/features/reading/components/ValueChips';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, size, space } from '@app/theme';

import type { Tray } from '../hooks/useChipTray';
import { NumberChips } from './NumberChips';

const TITLES = {
  ocr: () => i18n.t('Text in the photo'),
  qr: () => i18n.t('Left over from the code'),
};

/** Half a row shows that there is more to scroll to. */
const ROWS_SHOWN = { phone: 3.5, tablet: 4.5, desk: 6.5 };

export function ChipTray({
  tray,
  fields,
  photoId,
}: {
  tray: Tray;
  photoId: string;
  fields: readonly TagItem[];
}): ReactElement | null {
  const styles = useStyles();
  const rows = ROWS_SHOWN[useWidthClass()];
  const [aiming, setAiming] = useState(false);
  const { source, numbers, values, target } = tray;
  if (numbers.length + values.length === 0) return null;

  return (
    <View role="status" style={styles.tray}>
      <View style={styles.head}>
        <Text variant="callout" strong heading={2}>
          {TITLES[source]()}
        </Text>
        {source === 'qr' && (
          <InlineMessage
            tone="waiting"
            message={i18n.t('Not saved unless you put it in a field')}
          />
        )}
      </View>
      <IconButton
        icon="close"
        label={i18n.t('Dismiss')}
        color="muted"
        onPress={tray.close}
        style={styles.close}
      />
      {numbers.length > 0 && (
        <>
          <Text variant="caption" color="muted">
            {i18n.t('Compare it with the photo, then tap to fill')}
          </Text>
          <NumberChips tray={tray} photoId={photoId} />
        </>
      )}
      {target && values.length > 0 && (
        <View style={styles.aim}>
          <Text variant="caption" color="muted" style={styles.hint}>
            {fields.length > 1
              ? i18n.t({
                  id: "Tap one to fill [a field's name follows]",
                  message: 'Tap one to fill',
                })
              : i18n.t('Tap one to fill the field')}
          </Text>
          {fields.length > 1 && (
            <View style={styles.target}>
              <Chip
                selected
                label={target.label}
                trailingIcon="chevron-down"
                onPress={() => setAiming(true)}
              />
            </View>
          )}
        </View>
      )}
      {values.length > 0 && (
        <ScrollView
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={{ maxHeight: rows * size.touch }}
        >
          <ValueChips
            label={TITLES[source]()}
            values={values}
            used={tray.used}
            onChoose={tray.drop}
          />
        </ScrollView>
      )}
      <ChoiceSheet
        title={i18n.t('Field to fill')}
        visible={aiming}
        choices={fields.map(({ id, label }) => ({ value: id, label }))}
        value={target?.id}
        onChoose={tray.aimAt}
        onClose={() => setAiming(false)}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tray: {
    gap: space.xxs,
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  head: { marginRight: space.xxl, gap: space.xxs },
  close: { position: 'absolute', top: 0, right: 0, zIndex: 1 },
  aim: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  hint: { flexShrink: 1 },
  target: { flex: 1, minWidth: '40%', alignItems: 'flex-start' },
}));
