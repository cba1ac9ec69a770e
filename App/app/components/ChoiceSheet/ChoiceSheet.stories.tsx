import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { ChoiceSheet } from './ChoiceSheet';

const meta = {
  component: ChoiceSheet,
  args: {
    visible: true,
    title: 'Role',
    value: 'operator',
    choices: [
      { value: 'operator', label: 'Operator', detail: 'Takes and tags photos' },
      { value: 'viewer', label: 'Viewer' },
    ],
    onChoose: fn(),
    onClose: fn(),
  },
} satisfies Meta<typeof ChoiceSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
