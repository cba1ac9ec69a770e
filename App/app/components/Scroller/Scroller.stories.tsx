import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

import { Reveal } from './Reveal';
import { Scroller } from './Scroller';

const meta = { component: Scroller } satisfies Meta<typeof Scroller>;
export default meta;

export const RevealsWhatUnfolds: StoryObj<typeof meta> = {
  render: function Folds() {
    const [open, setOpen] = useState<number>();
    return (
      <Scroller>
        {Array.from({ length: 20 }, (_, index) => (
          <Group key={index}>
            <Row
              label={`Pallet ${index + 1}`}
              expanded={index === open}
              onPress={() => setOpen(index)}
            />
            {index === open && (
              <Reveal>
                <EmptyState icon="camera-outline" title="No photos yet" />
              </Reveal>
            )}
          </Group>
        ))}
      </Scroller>
    );
  },
};
