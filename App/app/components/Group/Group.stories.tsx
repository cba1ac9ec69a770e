import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Row } from '@app/components/Row';
import { TextField } from '@app/components/TextField';

import { Group } from './Group';

const meta = {
  component: Group,
  args: {
    label: 'Organisation',
    footer: 'Reports show times in this zone.',
    children: [
      <Row key="name" label="Name" value="Demo Freight" />,
      <Row key="zone" label="Time zone" value="Europe/Rome" />,
    ],
  },
} satisfies Meta<typeof Group>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Rows: Story = {};

export const Form: Story = {
  args: { form: true, children: <TextField label="Time zone" /> },
};
