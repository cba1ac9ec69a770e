import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { TextField } from './TextField';

const meta = {
  component: TextField,
  args: { label: 'Container number', mono: true, onChangeText: fn() },
} satisfies Meta<typeof TextField>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {
  args: { required: true, hint: '4 letters and 7 digits' },
};

export const Valid: Story = { args: { value: 'CSQU3054383', valid: 'Valid' } };

export const Warning: Story = {
  args: { value: 'CSQU3054300', warning: 'Compare it with the photo' },
};

export const Flagged: Story = {
  args: {
    value: 'CSQU3054300',
    flag: 'Expected CSQU 305438 3, found CSQU 305430 0',
  },
};

export const Invalid: Story = {
  args: {
    value: 'CSQU3054384',
    error: 'Container number check digit does not match',
  },
};
