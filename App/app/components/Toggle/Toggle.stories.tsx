import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Toggle } from './Toggle';

const meta = { component: Toggle } satisfies Meta<typeof Toggle>;
export default meta;

type Story = StoryObj<typeof meta>;

export const On: Story = { args: { on: true } };

export const Off: Story = { args: { on: false } };
