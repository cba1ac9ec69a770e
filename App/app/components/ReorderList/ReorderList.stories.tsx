import { type ReactElement, useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';

import { moved } from './places';
import { ReorderList } from './ReorderList';

function Steps({ disabled }: { disabled?: boolean }): ReactElement {
  const [steps, setSteps] = useState(['Doors', 'Loading', 'Seal', 'Paperwork']);
  return (
    <Group footer="Drag a handle, press it, or focus it and use the arrow keys.">
      <ReorderList
        items={steps}
        keyOf={step => step}
        labelOf={step => step}
        disabled={disabled}
        onMove={(from, to) => setSteps(moved(steps, from, to))}
        renderItem={step => <Row label={step} />}
      />
    </Group>
  );
}

const meta = { component: Steps } satisfies Meta<typeof Steps>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Movable: Story = {};

export const Disabled: Story = { args: { disabled: true } };
