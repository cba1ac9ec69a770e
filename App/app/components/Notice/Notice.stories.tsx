import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Button } from '@app/components/Button';

import { Notice } from './Notice';
import { notify } from './notify';

const meta = {
  component: Notice,
  args: { message: 'Not found in photo', tone: 'waiting' },
} satisfies Meta<typeof Notice>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Still: Story = {};

export const Posted: Story = {
  render: ({ message, tone }) => (
    <Button label="Notify" onPress={() => notify(message, tone)} />
  ),
};
