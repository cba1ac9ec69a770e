import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';

import { ConfirmProvider, useConfirm } from './Confirm';

const meta = {
  component: ConfirmProvider,
  args: { children: <DeleteButton /> },
} satisfies Meta<typeof ConfirmProvider>;
export default meta;

type Story = StoryObj<typeof meta>;

function DeleteButton(): ReactElement {
  const confirm = useConfirm();
  return (
    <Button
      kind="destructive"
      label="Delete"
      onPress={() =>
        void confirm({
          title: 'Delete R1?',
          message: 'This cannot be undone.',
          confirmLabel: 'Delete',
          destructive: true,
        })
      }
    />
  );
}

export const Destructive: Story = {};
