import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Calendar } from './Calendar';

const meta = {
  component: Calendar,
  args: {
    today: '2027-01-20',
    range: { from: '2027-01-22', to: '2027-01-22' },
    onPick: () => undefined,
  },
} satisfies Meta<typeof Calendar>;
export default meta;

type Story = StoryObj<typeof meta>;

export const OneDay: Story = {};

export const PastRange: Story = {
  args: {
    latest: '2027-01-20',
    range: { from: '2027-01-08', to: '2027-01-14' },
  },
};
