import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { problem } from '@stowshot/data';

import { EmptyState } from './EmptyState';
import { FetchState } from './FetchState';

const meta = {
  component: FetchState,
  args: {
    loading: false,
    refresh: fn(),
    children: (
      <EmptyState icon="file-document-outline" title="No reports yet" />
    ),
  },
} satisfies Meta<typeof FetchState>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Offline: Story = {
  args: { outage: { title: 'You are offline' } },
};

export const ServerDown: Story = {
  args: {
    outage: {
      title: 'The server is not answering',
      retry: { label: 'Retry', onPress: fn() },
    },
  },
};

export const Loading: Story = { args: { loading: true } };

export const Failed: Story = { args: { problem: problem('unavailable') } };

export const Refused: Story = { args: { problem: problem('forbidden') } };

export const Empty: Story = {};
