import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type Drawing, inkOf, type Pen } from '@stowshot/data';

/** Lays a drawing over its parent, whole and in the middle, as a picture of the same shape fits itself there. */
export function Ink({
  drawing,
  pen,
}: {
  drawing: Drawing;
  pen: Pen;
}): ReactElement {
  const { path, layers } = inkOf(drawing, pen);
  return (
    <View
      aria-hidden
      testID="ink"
      style={[StyleSheet.absoluteFill, styles.ink]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      >
        {layers.map(layer => (
          <Path key={layer.stroke} d={path} {...layer} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ink: { pointerEvents: 'none' } });
