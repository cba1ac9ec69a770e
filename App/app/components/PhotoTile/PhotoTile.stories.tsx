import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Badge } from '@app/components/Badge';
import { Mark } from '@app/components/Mark';
import { size } from '@app/theme';

import { PhotoTile } from './PhotoTile';

const meta = {
  component: PhotoTile,
  args: {
    label: 'Photo 1',
    onPress: fn(),
    style: { width: size.thumbnail },
    children: <Mark size={size.thumbnail} />,
  },
} satisfies Meta<typeof PhotoTile>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};

export const Queued: Story = {
  args: { badge: <Badge label="Queued" tone="waiting" /> },
};
