import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Button } from '@app/components/Button';

import { TapGuard } from './TapGuard';

function Steps(): ReactElement {
  const [step, setStep] = useState(1);
  return (
    <View>
      <Button label={`Leave step ${step}`} onPress={() => setStep(step + 1)} />
      <TapGuard offer={String(step)} />
    </View>
  );
}

const meta = { component: TapGuard } satisfies Meta<typeof TapGuard>;
export default meta;

export const DoubleTap: StoryObj<typeof meta> = { render: () => <Steps /> };
