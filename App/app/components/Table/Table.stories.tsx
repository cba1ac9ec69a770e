import { StyleSheet, View } from 'react-native';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Text } from '@app/components/Text';
import { size } from '@app/theme';

import { Table } from './Table';

interface Job {
  id: string;
  photos: number;
}

const meta = {
  component: Table<Job, string>,
  decorators: Story => (
    <View style={styles.window}>
      <Story />
    </View>
  ),
  args: {
    label: 'Jobs',
    listKey: 'all',
    rows: Array.from({ length: 5000 }, (_, index) => ({
      id: `EX-${index + 1}`,
      photos: index % 40,
    })),
    columns: [
      {
        key: 'reference',
        label: 'Reference',
        width: 140,
        grows: true,
        render: ({ id }) => <Text variant="caption">{id}</Text>,
      },
      {
        key: 'photos',
        label: 'Photos',
        width: 80,
        numeric: true,
        render: ({ photos }) => <Text variant="caption">{photos}</Text>,
      },
    ],
    nameOf: ({ id }) => id,
    sort: 'reference',
    order: 'asc',
    openId: 'EX-2',
    tickedIds: new Set(['EX-4', 'EX-5']),
    allTicked: 'mixed',
    onSort: fn(),
    onOpen: fn(),
    onTick: fn(),
    onToggleAll: fn(),
  },
} satisfies Meta<typeof Table<Job, string>>;
export default meta;

export const ThousandsOfRows: StoryObj<typeof meta> = {};

const styles = StyleSheet.create({ window: { height: size.sheet } });
