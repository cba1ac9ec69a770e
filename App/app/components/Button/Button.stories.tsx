import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Button } from './Button';

const meta = {
  component: Button,
  args: { label: 'Save', onPress: fn() },
} satisfies Meta<typeof Button>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Primary: Story = {};

export const Large: Story = {
  args: { large: true, icon: 'camera', label: 'Capture' },
};

export const Secondary: Story = { args: { kind: 'secondary' } };

export const Plain: Story = { args: { kind: 'plain', label: 'Cancel' } };

export const Destructive: Story = {
  args: { kind: 'destructive', label: 'Delete' },
};

export const Busy: Story = { args: { busy: true } };

export const Disabled: Story = { args: { disabled: true } };
