import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { BothValues } from './BothValues';

const meta = {
  component: BothValues,
  args: {
    label: 'Seal number',
    byName: 'Mai Tran',
    theirs: 'SL1234',
    mine: 'SL1284',
  },
} satisfies Meta<typeof BothValues>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Named: Story = {};

export const ByUnknown: Story = { args: { byName: null } };
