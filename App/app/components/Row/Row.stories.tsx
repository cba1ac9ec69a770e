import { useState } from 'react';
import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { fn } from 'storybook/test';

import { Badge } from '@app/components/Badge';

import { ChoiceRow } from './ChoiceRow';
import { Row } from './Row';
import { SwitchRow } from './SwitchRow';

const meta = {
  component: Row,
  args: { label: 'Users', onPress: fn() },
} satisfies Meta<typeof Row>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Link: Story = {
  args: {
    icon: 'account-multiple-outline',
    value: '12',
    detail: 'Invite people and set their roles',
  },
};

export const WithBadge: Story = {
  args: {
    label: 'Claim report',
    badge: <Badge tone="accent" label="On Submit" />,
  },
};

export const Destructive: Story = {
  args: { kind: 'destructive', label: 'Sign out' },
};

export const ComingLater: Story = {
  args: { label: 'AR measuring', value: 'Coming later', disabled: true },
};

export const SwitchAndChoice: Story = {
  render: function Toggles() {
    const [on, setOn] = useState(true);
    return (
      <>
        <SwitchRow label="Required" value={on} onChange={setOn} />
        <ChoiceRow
          multiple
          label="Seal number"
          selected={on}
          onPress={() => setOn(!on)}
        />
      </>
    );
  },
};
