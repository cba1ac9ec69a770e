import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { NumberText } from './NumberText';

const meta = {
  component: NumberText,
  args: { selectable: true },
} satisfies Meta<typeof NumberText>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Container: Story = {
  args: { kind: 'container', value: 'CSQU3054383' },
};

export const Seal: Story = { args: { kind: 'seal', value: 'OO-100200' } };
