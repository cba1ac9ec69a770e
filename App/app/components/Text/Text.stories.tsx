import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Text } from './Text';

const meta = {
  component: Text,
  args: { children: 'Photo evidence of every shipment' },
} satisfies Meta<typeof Text>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Body: Story = {};

export const LargeTitle: Story = { args: { variant: 'largeTitle' } };

export const Caption: Story = { args: { variant: 'caption', color: 'muted' } };
