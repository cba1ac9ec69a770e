import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import type { Action } from '@app/components/Button';
import { TapGuard } from '@app/components/TapGuard';
import { ToolButton } from '@app/components/ToolButton';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, opacity, radius, size, space } from '@app/theme';

import type { Answer } from '../intake';
import { AnswerButton } from './AnswerButton';

export interface Onward extends Required<Action> {
  /** The step that it leads away from. */
  stepId: string;
}

export interface ShutterExtras {
  /** A setting, shown before the buttons. */
  option?: ReactNode;
  /** Across the shutter from Gallery. */
  onward?: Onward;
  /** If given, Pass and Fail are offered. It must change with each answer, which blocks a double tap. */
  question?: string;
}

interface ShutterPanelProps extends ShutterExtras {
  /** Beside the viewfinder instead of under it. */
  sideways: boolean;
  ready: boolean;
  onShutter: (answer?: Answer) => void;
  onGallery: () => void;
}

export function ShutterPanel({
  sideways,
  ready,
  onShutter,
  onGallery,
  option,
  onward,
  question,
}: ShutterPanelProps): ReactElement {
  const styles = useStyles();
  const asksCheck = question !== undefined;
  const line = [styles.buttons, sideways ? styles.column : styles.row];
  const gallery = (
    <ToolButton
      icon="image-multiple-outline"
      label={i18n.t('Gallery')}
      onPress={onGallery}
      style={[styles.side, styles.narrow]}
    />
  );
  const next = (
    <View style={styles.side}>
      {onward && (
        <>
          <ToolButton
            label={onward.label}
            icon={onward.icon}
            onPress={onward.onPress}
            style={[styles.onward, styles.narrow]}
          />
          <TapGuard offer={onward.stepId} fromStart />
        </>
      )}
    </View>
  );
  const answerButton = (answer: Answer): ReactElement => (
    <AnswerButton
      answer={answer}
      question={ready ? question : undefined}
      onPress={() => onShutter(answer)}
    />
  );

  // Fail and Pass take the places beside the shutter, and what stood there joins the option.
  return (
    <View style={[styles.panel, sideways && asksCheck && styles.twoColumns]}>
      <View style={asksCheck && [line, styles.close]}>
        {asksCheck && gallery}
        <View style={[styles.option, sideways && asksCheck && styles.capped]}>
          {option}
        </View>
        {asksCheck && next}
      </View>
      <View style={[line, sideways && !asksCheck && styles.fill]}>
        {asksCheck ? answerButton('fail') : gallery}
        <Touchable
          aria-label={i18n.t('Take photo')}
          disabled={!ready}
          onPress={() => onShutter()}
          style={[styles.shutter, !ready && styles.waiting]}
        >
          <View style={styles.disc} />
        </Touchable>
        {asksCheck ? answerButton('pass') : next}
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
  twoColumns: { flexDirection: 'row', paddingLeft: space.xs },
  option: { flexShrink: 1 },
  capped: { maxWidth: size.thumbnail + size.touch },
  buttons: { alignItems: 'center' },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    width: '100%',
    maxWidth: size.sheet,
  },
  column: { justifyContent: 'center', gap: space.lg },
  close: { gap: space.xs },
  fill: { flex: 1 },
  side: {
    flexShrink: 1,
    width: size.thumbnail,
    minWidth: size.emblem,
    minHeight: size.primary + space.sm,
  },
  narrow: { paddingHorizontal: space.xxs },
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
