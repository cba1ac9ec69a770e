import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { StopWarning } from './StopWarning';

const WRONG_SEAL = {
  headline: 'Expected seal ML-CN4471902. Do not cut it.',
  detail: 'This seal is ML-CN9990001.',
};

const meta = {
  component: StopWarning,
  args: {
    warnings: [WRONG_SEAL],
    onCheckAgain: () => undefined,
    onRecordAnyway: () => undefined,
  },
} satisfies Meta<typeof StopWarning>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WrongSeal: Story = {};

export const TwoMistakes: Story = {
  args: {
    warnings: [
      {
        headline: 'Expected container CSQU 305438 3. Do not load or open it.',
        detail: 'This container is MSKU 907032 3.',
      },
      WRONG_SEAL,
    ],
  },
};
