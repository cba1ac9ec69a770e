import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Text } from '@app/components/Text';

import { AnswerField } from './AnswerField';

const meta = {
  component: AnswerField,
  args: {
    label: 'Floor',
    answered: true,
    onClear: fn(),
    children: <Text>Dry</Text>,
  },
} satisfies Meta<typeof AnswerField>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Answered: Story = {};

export const Unanswered: Story = {
  args: { answered: false, required: true, children: null },
};
