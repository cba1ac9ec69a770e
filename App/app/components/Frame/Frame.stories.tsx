import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Text } from '@app/components/Text';

import { Frame } from './Frame';

const meta = {
  component: Frame,
  args: {
    header: <Text>Header</Text>,
    children: <Text>Content</Text>,
    footer: <Text>Footer</Text>,
  },
} satisfies Meta<typeof Frame>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Readable: Story = {};

export const Full: Story = { args: { width: 'full' } };
