import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Banner } from './Banner';

const meta = {
  component: Banner,
  args: { message: '3 photos saved on this device, not sent yet' },
} satisfies Meta<typeof Banner>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Waiting: Story = {
  args: { tone: 'waiting', action: { label: 'Uploads', onPress: fn() } },
};

export const Wrong: Story = {
  args: {
    tone: 'wrong',
    title: 'Not saved',
    message: 'The server cannot be reached.',
  },
};
