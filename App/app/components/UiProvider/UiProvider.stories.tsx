import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Banner } from '@app/components/Banner';

import { UiProvider } from './UiProvider';

const meta = {
  component: UiProvider,
  args: { children: <Banner message="Light or dark, as the system is set." /> },
} satisfies Meta<typeof UiProvider>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Themed: Story = {};
