import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { size } from '@app/theme';

import { Image } from './Image';

const DOORS = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 30">
  <rect width="40" height="30" fill="firebrick"/>
  <path d="M8 2v26M15 2v26M20 0v30M25 2v26M32 2v26" stroke="silver" stroke-width="0.5"/>
</svg>`;

const meta = {
  component: Image,
  args: {
    accessibilityLabel: 'Container doors',
    source: { uri: `data:image/svg+xml,${encodeURIComponent(DOORS)}` },
    style: { width: size.dialog, height: size.dialog },
  },
} satisfies Meta<typeof Image>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Cropped: Story = {};

export const Whole: Story = { args: { resizeMode: 'contain' } };
