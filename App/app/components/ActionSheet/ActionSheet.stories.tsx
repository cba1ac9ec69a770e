import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { ActionSheet } from './ActionSheet';

const meta = {
  component: ActionSheet,
  args: {
    visible: true,
    title: 'EX-2041',
    offers: [
      {
        icon: 'history',
        label: 'History',
        detail: 'Who did what, and when',
        onPress: fn(),
      },
      {
        kind: 'destructive',
        icon: 'trash-can-outline',
        label: 'Delete',
        onPress: fn(),
      },
    ],
    onClose: fn(),
  },
} satisfies Meta<typeof ActionSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
