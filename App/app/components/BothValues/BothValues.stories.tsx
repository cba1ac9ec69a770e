import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Text } from '@app/components/Text';

import { BothValues } from './BothValues';

const meta = {
  component: BothValues,
  args: {
    label: 'Seal number',
    byName: 'Demo Operator',
    theirs: <Text>SL1234</Text>,
    mine: <Text>SL1284</Text>,
  },
} satisfies Meta<typeof BothValues>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Named: Story = {};

export const ByUnknown: Story = { args: { byName: null } };
