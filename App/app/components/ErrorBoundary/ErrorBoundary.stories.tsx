import { type ReactElement, useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Button } from '@app/components/Button';

import { ErrorBoundary } from './ErrorBoundary';

const meta = {
  component: ErrorBoundary,
  args: { children: <Fragile /> },
} satisfies Meta<typeof ErrorBoundary>;
export default meta;

type Story = StoryObj<typeof meta>;

function Fragile(): ReactElement {
  const [broken, setBroken] = useState(false);
  if (broken) throw new Error('Crashed on purpose');
  return <Button label="Crash" onPress={() => setBroken(true)} />;
}

export const CatchingACrash: Story = {};
