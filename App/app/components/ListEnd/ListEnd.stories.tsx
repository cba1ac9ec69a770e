import { type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { range } from 'es-toolkit';

import { Row } from '@app/components/Row';

import { ListEnd } from './ListEnd';

const WINDOW = { height: 400, flexGrow: 0 };

function Endless(): ReactElement {
  const [count, setCount] = useState(50);
  const addRows = useCallback(() => setCount(before => before + 50), []);
  return (
    <FlatList
      style={WINDOW}
      windowSize={3}
      data={range(1, count + 1)}
      renderItem={({ item }) => (
        <>
          <Row label={`Row ${item} of ${count}`} />
          {item === count && <ListEnd onDrawn={addRows} />}
        </>
      )}
    />
  );
}

const meta = { component: ListEnd } satisfies Meta<typeof ListEnd>;
export default meta;

export const EndlessList: StoryObj = { render: () => <Endless /> };
