import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  i18n,
  STROKE_SHAPES,
  type StrokeShape,
  type Words,
} from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import { ToolButton } from '@app/components/ToolButton';
import { size, space } from '@app/theme';

const TOOLS: Record<StrokeShape, { label: Words; icon: IconName }> = {
  arrow: {
    label: () => i18n.t({ id: 'Arrow [a shape to draw]', message: 'Arrow' }),
    icon: 'arrow-top-right',
  },
  ring: {
    label: () => i18n.t({ id: 'Ring [a shape to draw]', message: 'Ring' }),
    icon: 'circle-outline',
  },
  line: {
    label: () => i18n.t({ id: 'Pen [for drawing freely]', message: 'Pen' }),
    icon: 'gesture',
  },
};

interface DrawingToolsProps {
  shape: StrokeShape;
  onShape: (shape: StrokeShape) => void;
  canUndo: boolean;
  onUndo: () => void;
}

export function DrawingTools({
  shape,
  onShape,
  canUndo,
  onUndo,
}: DrawingToolsProps): ReactElement {
  return (
    <View style={[styles.row, styles.bar]}>
      <View
        role="radiogroup"
        aria-label={i18n.t('What to draw')}
        style={[styles.row, styles.shapes]}
      >
        {STROKE_SHAPES.map(each => (
          <ToolButton
            key={each}
            label={TOOLS[each].label()}
            icon={TOOLS[each].icon}
            selected={each === shape}
            onPress={() => onShape(each)}
            style={styles.tool}
          />
        ))}
      </View>
      <View style={styles.tool}>
        <ToolButton
          icon="undo"
          label={i18n.t('Undo')}
          disabled={!canUndo}
          onPress={onUndo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  bar: { alignSelf: 'center', width: '100%', maxWidth: size.sheet },
  shapes: { flex: 3 },
  tool: { flex: 1 },
});
