import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { ChipRow } from './ChipRow';
import { ChipTrack } from './ChipTrack';

const meta = {
  component: Chip,
  args: { label: 'Draft', onPress: fn() },
} satisfies Meta<typeof Chip>;
export default meta;

type Story = StoryObj<typeof meta>;

export const InARow: Story = {
  render: args => (
    <ChipRow label="Filters">
      <Chip {...args} selected />
      <Chip {...args} label="Step" trailingIcon="chevron-down" />
      <Chip {...args} label="SL1234" mono />
    </ChipRow>
  ),
};

export const OneOfSeveral: Story = {
  render: args => (
    <ChipGroup role="radiogroup" label="Status">
      <Chip {...args} role="radio" selected />
      <Chip {...args} role="radio" label="Submitted" />
    </ChipGroup>
  ),
};

export const Joined: Story = {
  render: args => (
    <ChipRow label="Filters">
      <ChipTrack label="Status">
        <Chip {...args} joined role="radio" selected />
        <Chip {...args} joined role="radio" label="Submitted" />
      </ChipTrack>
    </ChipRow>
  ),
};

export const Counted: Story = {
  render: args => (
    <ChipRow label="Filters">
      <Chip {...args} count="96" />
      <Chip {...args} stacked alarming label="Late" count="3" />
      <Chip {...args} stacked selected label="Not started" count="40" />
      <Chip {...args} stacked label="In progress" />
    </ChipRow>
  ),
};
