import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { ToolButton } from './ToolButton';

const meta = {
  component: ToolButton,
  args: { icon: 'qrcode-scan', label: 'Scan QR', onPress: fn() },
} satisfies Meta<typeof ToolButton>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Ready: Story = {};
export const Busy: Story = { args: { busy: true } };
export const Disabled: Story = { args: { disabled: true } };
