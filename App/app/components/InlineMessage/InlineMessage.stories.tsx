import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { InlineMessage } from './InlineMessage';

const meta = {
  component: InlineMessage,
  args: { tone: 'done', message: 'Valid' },
} satisfies Meta<typeof InlineMessage>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Done: Story = {};

export const Wrong: Story = {
  args: { tone: 'wrong', message: 'Already tagged in this shipment' },
};
