import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { EmptyState } from './EmptyState';

const meta = {
  component: EmptyState,
  args: {
    icon: 'magnify',
    title: 'No shipments match',
    message: 'Try a part of the number.',
    action: { label: 'Show all', onPress: fn() },
  },
} satisfies Meta<typeof EmptyState>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};
