import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { PasswordField } from './PasswordField';

function InForm({ isNew }: { isNew?: boolean }): ReactElement {
  const { control } = useForm({ defaultValues: { password: '' } });
  return (
    <PasswordField
      control={control}
      name="password"
      label="Password"
      isNew={isNew}
    />
  );
}

const meta = { component: InForm } satisfies Meta<typeof InForm>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Current: Story = {};

export const New: Story = { args: { isNew: true } };
