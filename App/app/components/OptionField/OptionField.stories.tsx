import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { OptionField } from './OptionField';
import type { Option } from './OptionTile';

function optionsOf(...labels: string[]): Option[] {
  return labels.map(label => ({ value: label, label }));
}

const meta = {
  component: OptionField,
  args: {
    label: 'Floor',
    value: 'Damp',
    options: optionsOf('Dry', 'Damp', 'Wet', 'Oily'),
    onChange: fn(),
  },
} satisfies Meta<typeof OptionField>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Chosen: Story = {};

export const Unanswered: Story = { args: { value: '', required: true } };

export const LongOptions: Story = {
  args: {
    options: optionsOf('Dry and swept', 'Damp', 'Wet, with standing water'),
  },
};

export const Marked: Story = {
  args: {
    value: 'pass',
    options: [
      { value: 'pass', label: 'Pass', icon: 'check', tone: 'done' },
      { value: 'fail', label: 'Fail', icon: 'close', tone: 'wrong' },
    ],
  },
};

export const Many: Story = {
  args: {
    label: 'Packaging',
    value: 'Drums',
    options: optionsOf(
      'Bags',
      'Bales',
      'Cartons',
      'Coils',
      'Crates',
      'Drums',
      'Pallets',
    ),
  },
};
