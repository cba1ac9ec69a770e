import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { LaunchScreen } from '@app/components/Mark';

import { Modal } from './Modal';

const meta = {
  component: Modal,
  args: { label: 'Example', onClose: fn(), children: <LaunchScreen /> },
} satisfies Meta<typeof Modal>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WholeWindow: Story = {};
