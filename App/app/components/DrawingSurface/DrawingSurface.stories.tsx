import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { withoutLastStroke } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Mark } from '@app/components/Mark';
import { size } from '@app/theme';

import { DrawingSurface } from './DrawingSurface';

const meta = {
  component: DrawingSurface,
  args: {
    label: 'The Stowshot mark, to draw on',
    drawing: { width: 1000, height: 1000, strokes: [] },
    pen: 'marker',
    shape: 'arrow',
    onChange: () => undefined,
    style: { width: size.dialog, height: size.dialog },
    children: <Mark size={size.dialog} />,
  },
  render: function WithUndo(props) {
    const [drawing, setDrawing] = useState(props.drawing);
    return (
      <>
        <DrawingSurface {...props} drawing={drawing} onChange={setDrawing} />
        <Button
          kind="plain"
          label="Undo"
          onPress={() => setDrawing(withoutLastStroke)}
        />
      </>
    );
  },
} satisfies Meta<typeof DrawingSurface>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Arrows: Story = {};
export const Rings: Story = { args: { shape: 'ring' } };
export const Freehand: Story = { args: { shape: 'line' } };
