import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Icon } from './Icon';
import { IconTile } from './IconTile';

const meta = { component: Icon, args: { name: 'camera' } } satisfies Meta<
  typeof Icon
>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};

export const Coloured: Story = {
  args: { name: 'check-circle', color: 'done' },
};

export const OnATile: Story = { render: args => <IconTile {...args} /> };
