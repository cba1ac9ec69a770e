import { View } from 'react-native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Mark } from '@app/components/Mark';
import { size } from '@app/theme';

import { ZoomableImage } from './ZoomableImage';

const meta = {
  component: ZoomableImage,
  args: { label: 'The Stowshot mark', children: <Mark size={size.dialog} /> },
  decorators: Story => (
    <View style={{ width: size.dialog, height: size.dialog }}>
      <Story />
    </View>
  ),
} satisfies Meta<typeof ZoomableImage>;
export default meta;

export const Plain: StoryObj<typeof meta> = {};
