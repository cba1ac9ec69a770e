import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Banner } from '@app/components/Banner';

import { Overlay } from './Overlay';

const meta = {
  component: Overlay,
  args: {
    label: 'Example',
    placement: 'center',
    onClose: fn(),
    children: <Banner message="The app is dimmed behind this." />,
  },
} satisfies Meta<typeof Overlay>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Centred: Story = {};
