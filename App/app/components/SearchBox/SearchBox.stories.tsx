import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { SearchBox } from './SearchBox';

const meta = {
  component: SearchBox,
  args: {
    label: 'Search',
    placeholder: 'Reference or number',
    value: '',
    onChange: fn(),
  },
} satisfies Meta<typeof SearchBox>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Empty: Story = {};

export const Filled: Story = { args: { value: '305438' } };
