import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';
import * as z from 'zod';

import { FieldSheet } from './FieldSheet';

const meta = {
  component: FieldSheet,
  args: {
    title: 'Rename',
    input: { label: 'Device name' },
    value: 'Handheld 4',
    schema: z.string().min(1, 'Device name is required'),
    send: fn(() => Promise.resolve()),
    onClose: fn(),
  },
} satisfies Meta<typeof FieldSheet>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Open: Story = {};
