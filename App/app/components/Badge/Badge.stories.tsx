import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Badge } from './Badge';

const meta = {
  component: Badge,
  args: { label: 'Closed', icon: 'lock-outline' },
} satisfies Meta<typeof Badge>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Muted: Story = {};

export const Waiting: Story = {
  args: { label: 'Queued', tone: 'waiting', icon: 'clock-outline' },
};

export const Done: Story = {
  args: { label: 'Submitted', tone: 'done', icon: 'check' },
};
