import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { DropCue } from './DropCue';

const meta = {
  component: DropCue,
  args: { message: 'Drop to add' },
} satisfies Meta<typeof DropCue>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Shown: Story = {};
