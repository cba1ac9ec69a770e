import { type ReactElement, type RefObject, useState } from 'react';
import { View } from 'react-native';

import { i18n } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import type { CameraAbilities, CameraControls } from '@app/device';
import { memo } from '@app/language';
import { makeStyles, radius, size, space } from '@app/theme';

const ZOOM_STEP = 1.5;

interface LensSwitchProps {
  controls: RefObject<CameraControls | null>;
  abilities: CameraAbilities;
}

/** The lenses, between zoom buttons for hands that cannot pinch. */
export const LensSwitch = memo(function LensSwitch({
  controls,
  abilities: { lenses, lensId, canZoom },
}: LensSwitchProps): ReactElement {
  const styles = useStyles();
  const [chosenId, setChosenId] = useState(lensId ?? lenses[0]?.id);
  const zoomLook = {
    large: true,
    color: 'onPhoto',
    fill: 'fill',
  } as const;

  return (
    <View style={styles.row}>
      {canZoom && (
        <IconButton
          {...zoomLook}
          icon="magnify-minus-outline"
          label={i18n.t('Zoom out')}
          onPress={() => controls.current?.zoomBy(1 / ZOOM_STEP)}
        />
      )}
      {lenses.length > 1 && (
        <View
          role="radiogroup"
          aria-label={i18n.t({ id: 'Lens [of a camera]', message: 'Lens' })}
          style={styles.lenses}
        >
          {lenses.map(({ id, label }) => (
            <Touchable
              key={id}
              role="radio"
              aria-checked={id === chosenId}
              style={[styles.lens, id === chosenId && styles.chosen]}
              onPress={() => {
                setChosenId(id);
                controls.current?.selectLens(id);
              }}
            >
              <Text
                variant="callout"
                strong
                color={id === chosenId ? 'onAccent' : 'onPhoto'}
              >
                {label}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
      {canZoom && (
        <IconButton
          {...zoomLook}
          icon="magnify-plus-outline"
          label={i18n.t('Zoom in')}
          onPress={() => controls.current?.zoomBy(ZOOM_STEP)}
        />
      )}
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  row: {
    alignSelf: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
  },
  lenses: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: size.primary / 2,
    backgroundColor: colors.fill,
  },
  lens: {
    minWidth: size.primary,
    height: size.primary,
    paddingHorizontal: space.md,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  chosen: { backgroundColor: colors.accent },
}));
