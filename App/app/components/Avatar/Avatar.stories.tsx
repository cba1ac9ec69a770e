import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Avatar } from './Avatar';

const meta = {
  component: Avatar,
  args: { name: 'Dock Operator' },
} satisfies Meta<typeof Avatar>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Member: Story = {};

export const Removed: Story = { args: { tone: 'muted' } };
