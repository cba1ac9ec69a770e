import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

import { Sheet } from './Sheet';

const meta = {
  component: Sheet,
  args: {
    visible: true,
    title: 'Photo',
    onClose: fn(),
    children: (
      <Group>
        <Row kind="destructive" label="Delete" onPress={fn()} />
      </Group>
    ),
  },
} satisfies Meta<typeof Sheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
