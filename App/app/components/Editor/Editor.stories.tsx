import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { ProblemError } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { TextField } from '@app/components/TextField';

import { Editor } from './Editor';

const meta = {
  component: Editor,
  args: {
    title: 'New shipment',
    dirty: false,
    onSave: fn(),
    children: (
      <Group form>
        <TextField label="Reference" required />
      </Group>
    ),
  },
} satisfies Meta<typeof Editor>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};

export const OnTheDock: Story = { args: { saveAtBottom: true } };

export const FailingToSave: Story = {
  args: {
    onSave: fn().mockRejectedValue(new ProblemError('unreachable')),
  },
};
