import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LaunchScreen } from './LaunchScreen';
import { Mark } from './Mark';

const meta = { component: Mark } satisfies Meta<typeof Mark>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Alone: Story = {};

export const AtLaunch: Story = { render: () => <LaunchScreen /> };
