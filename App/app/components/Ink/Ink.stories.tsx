import { View } from 'react-native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { strokeOf } from '@stowshot/data';

import { size } from '@app/theme';

import { Ink } from './Ink';

const FRAME = { width: 1000, height: 1000 };
const strokes = [
  strokeOf('ring', [[400, 400]], FRAME),
  strokeOf('arrow', [[480, 480]], FRAME),
];

const meta = {
  component: Ink,
  args: { drawing: { ...FRAME, strokes }, pen: 'marker' },
  decorators: Story => (
    <View style={{ width: size.dialog, height: size.dialog }}>
      <Story />
    </View>
  ),
} satisfies Meta<typeof Ink>;
export default meta;

export const Marker: StoryObj<typeof meta> = {};
