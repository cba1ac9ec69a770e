import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { BRAND, i18n } from '@stowshot/data';

import { darkTheme, fonts, lightTheme } from '@app/theme';

const WIDTH = 720;
const HEIGHT = 320;
const BOX = { width: 116, height: 48, gap: 5 };
const EXAMPLE_NUMBER = 'CSQU 305438 3';

/** How many containers stand in each stack, from left to right. */
const STACKS = { near: [2, 3, 4, 3, 5, 6], far: [1, 1, 2, 1, 2, 2] };

// It stands on the brand's teal, and so looks the same in both themes.
const night = darkTheme.colors;
const day = lightTheme.colors;

const upTo = (count: number): number[] => [...Array(count).keys()];

/** A container yard. Where there is room, it adds a pair of doors whose number has just been read. */
export function YardPicture(): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const closeUp = room.height / room.width >= HEIGHT / WIDTH;
  const stacks = closeUp ? STACKS.near : STACKS.far;
  return (
    <View
      aria-hidden
      style={styles.room}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <Svg
        width={room.width}
        height={(room.width * HEIGHT) / WIDTH}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={styles.picture}
      >
        {stacks.flatMap((tiers, stack) =>
          upTo(tiers).map(tier => (
            <StackedBox key={`${stack} ${tier}`} stack={stack} tier={tier} />
          )),
        )}
        {closeUp && <Doors />}
        {closeUp && <Reading />}
      </Svg>
    </View>
  );
}

function StackedBox({
  stack,
  tier,
}: {
  stack: number;
  tier: number;
}): ReactElement {
  const x = stack * (BOX.width + BOX.gap);
  const y = HEIGHT - BOX.height - tier * (BOX.height + BOX.gap);
  const shade = (stack * 3 + tier * 2) % 5;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={BOX.width}
        height={BOX.height}
        rx={3}
        fill={night.accent}
        opacity={0.12 + shade * 0.06}
      />
      <Path
        d={upTo(10)
          .map(rib => `M${13 + rib * 10} 8v32`)
          .join('')}
        stroke={BRAND.colour}
        strokeWidth={3}
        opacity={0.55}
      />
    </G>
  );
}

function Doors(): ReactElement {
  const rods = [48, 106, 194, 252];
  return (
    <G transform="translate(350 16)">
      <Rect width={300} height={310} rx={6} fill={night.onAccent} />
      {[14, 152].map(x => (
        <G key={x} transform={`translate(${x} 16)`}>
          <Rect width={134} height={274} rx={3} fill={night.accentSoft} />
          {[86, 150, 214].map(y => (
            <Rect
              key={y}
              x={8}
              y={y}
              width={118}
              height={40}
              rx={4}
              fill={BRAND.colour}
              opacity={0.45}
            />
          ))}
        </G>
      ))}
      <Path
        d={rods
          .map(
            (x, rod) =>
              `M${x} 10V296M${x - 7} 24h14M${x - 7} 282h14M${x} ${rod % 2 ? 222 : 212}h${x < 150 ? 30 : -30}`,
          )
          .join('')}
        stroke={night.accent}
        strokeWidth={4}
        strokeLinecap="round"
        opacity={0.6}
      />
      <Rect x={160} y={44} width={120} height={32} fill={night.accentSoft} />
      <Text
        {...fonts.mono}
        x={220}
        y={65}
        fontSize={14}
        textAnchor="middle"
        fill={night.text}
      >
        {EXAMPLE_NUMBER}
      </Text>
      <Path
        d="M156 50v-6q0-6 6-6h8M270 38h8q6 0 6 6v6M284 70v6q0 6-6 6h-8M170 82h-8q-6 0-6-6v-6"
        fill="none"
        stroke={night.text}
        strokeWidth={3}
        strokeLinecap="round"
      />
    </G>
  );
}

function Reading(): ReactElement {
  return (
    <G transform="translate(130 40)">
      <Path
        d="M268 36H370"
        stroke={night.text}
        strokeWidth={2}
        strokeLinecap="round"
        strokeDasharray="1 7"
      />
      <Rect width={262} height={72} rx={12} fill={day.card} />
      <Text {...fonts.regular} x={18} y={27} fontSize={13} fill={day.muted}>
        {i18n.t('Read from the photo')}
      </Text>
      <Text {...fonts.mono} x={18} y={54} fontSize={22} fill={day.text}>
        {EXAMPLE_NUMBER}
      </Text>
      <Circle cx={228} cy={36} r={15} fill={day.done} />
      <Path
        d="M221 36l5 5l9-10"
        fill="none"
        stroke={day.card}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

const styles = StyleSheet.create({
  // A padding in per cent follows the width, as the height of the far stacks does.
  room: { flexGrow: 1, paddingTop: '16%' },
  picture: { position: 'absolute', bottom: 0 },
});
