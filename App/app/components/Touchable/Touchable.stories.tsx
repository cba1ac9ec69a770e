import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Text } from '@app/components/Text';

import { Touchable } from './Touchable';

const meta = {
  component: Touchable,
  args: { onPress: fn(), children: <Text>Hover, press or tab here</Text> },
} satisfies Meta<typeof Touchable>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};
