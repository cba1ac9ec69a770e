import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Text } from '@app/components/Text';

import { SplitView } from './SplitView';

const meta = {
  component: SplitView,
  args: {
    list: <Text>The list</Text>,
    children: <Text>The detail</Text>,
  },
} satisfies Meta<typeof SplitView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const ListBesideDetail: Story = {};

export const ListAloneWhenNarrow: Story = { args: { main: 'list' } };

export const WideList: Story = { args: { wideList: true } };
