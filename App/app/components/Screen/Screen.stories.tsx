import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { Row } from '@app/components/Row';

import { Screen } from './Screen';

const meta = {
  component: Screen,
  args: {
    title: 'Shipments',
    children: (
      <Group>
        <Row label="R1" value="Draft" />
      </Group>
    ),
  },
} satisfies Meta<typeof Screen>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Plain: Story = {};

export const WithEverything: Story = {
  args: {
    search: {
      label: 'Search',
      placeholder: 'Reference or number',
      value: '',
      onChange: fn(),
    },
    actions: <IconButton icon="refresh" label="Refresh" onPress={fn()} />,
    footer: <Button large label="New shipment" onPress={fn()} />,
  },
};
