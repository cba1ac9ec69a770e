import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Progress } from './Progress';

const meta = { component: Progress, args: { label: 'Upload' } } satisfies Meta<
  typeof Progress
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Measured: Story = { args: { fraction: 0.6 } };

export const Unmeasured: Story = {};
