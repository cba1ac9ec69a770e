import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { IconButton } from './IconButton';

const meta = {
  component: IconButton,
  args: { icon: 'pencil-outline', label: 'Edit', onPress: fn() },
} satisfies Meta<typeof IconButton>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};

export const Filled: Story = { args: { fill: 'accentSoft', large: true } };
