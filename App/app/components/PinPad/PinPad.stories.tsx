import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Text } from '@app/components/Text';

import { PinPad } from './PinPad';

const meta = {
  component: PinPad,
  args: { label: 'Enter your PIN', onPin: fn() },
} satisfies Meta<typeof PinPad>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const Checking: Story = { args: { busy: true } };

export const Delayed: Story = {
  args: {
    disabled: true,
    children: (
      <Text variant="callout" color="wrong" centered>
        Too many wrong PINs. Try again in 30 seconds.
      </Text>
    ),
  },
};
