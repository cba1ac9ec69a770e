import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import type { Action } from '@app/components/Button';
import { TapGuard } from '@app/components/TapGuard';
import { ToolButton } from '@app/components/ToolButton';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, opacity, radius, size, space } from '@app/theme';

export interface Onward extends Required<Action> {
  /** The step that it leads away from. */
  stepId: string;
}

export interface ShutterExtras {
  /** A setting, shown before the buttons. */
  option?: ReactNode;
  /** Across the shutter from Gallery. */
  onward?: Onward;
}

interface ShutterPanelProps extends ShutterExtras {
  /** Beside the viewfinder instead of under it. */
  sideways: boolean;
  ready: boolean;
  onShutter: () => void;
  onGallery: () => void;
}

export function ShutterPanel({
  sideways,
  ready,
  onShutter,
  onGallery,
  option,
  onward,
}: ShutterPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {option}
      <View style={[styles.buttons, sideways ? styles.column : styles.row]}>
        <ToolButton
          icon="image-multiple-outline"
          label="Gallery"
          onPress={onGallery}
          style={styles.side}
        />
        <Touchable
          aria-label="Take photo"
          disabled={!ready}
          onPress={onShutter}
          style={[styles.shutter, !ready && styles.waiting]}
        >
          <View style={styles.disc} />
        </Touchable>
        <View style={styles.side}>
          {onward && (
            <>
              <ToolButton
                label={onward.label}
                icon={onward.icon}
                onPress={onward.onPress}
                style={styles.onward}
              />
              <TapGuard offer={onward.stepId} />
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.lg,
    paddingTop: space.sm,
  },
  buttons: { alignItems: 'center' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    width: '100%',
    maxWidth: size.sheet,
  },
  column: { flex: 1, justifyContent: 'center', gap: space.xl },
  side: {
    flexShrink: 1,
    width: size.thumbnail,
    minHeight: size.primary + space.sm,
  },
  onward: { flexGrow: 1 },
  shutter: {
    width: size.shutter,
    height: size.shutter,
    padding: space.xs,
    borderWidth: size.track,
    borderRadius: radius.round,
    borderColor: colors.onPhoto,
  },
  disc: {
    flex: 1,
    borderRadius: radius.round,
    backgroundColor: colors.onPhoto,
  },
  waiting: { opacity: opacity.disabled },
}));
