import { type ComponentType, type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Row } from '@app/components/Row';
import { useCustomer, useSite } from '@app/data';

import {
  CustomerSheet,
  type DirectorySheetProps,
  SiteSheet,
} from './DirectorySheet';

interface DirectoryRowProps extends Pick<
  DirectorySheetProps,
  'value' | 'noneLabel'
> {
  label?: string;
  detail?: string;
  disabled?: boolean;
  onChange: (id: string | null) => void;
}

function DirectoryRow({
  Choices,
  name,
  value,
  noneLabel = i18n.t('None'),
  onChange,
  ...row
}: DirectoryRowProps & {
  label: string;
  name: string | undefined;
  Choices: ComponentType<DirectorySheetProps>;
}): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        {...row}
        value={
          value
            ? (name ??
              i18n.t({
                id: 'Deleted [a customer or site]',
                message: 'Deleted',
              }))
            : noneLabel
        }
        onPress={() => setOpen(true)}
      />
      <Choices
        visible={open}
        title={row.label}
        value={value ?? null}
        noneLabel={noneLabel}
        onChoose={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

/** Shows the chosen customer, and opens a sheet of them all. It cannot stand inside another sheet. */
export function CustomerRow(props: DirectoryRowProps): ReactElement {
  const name = useCustomer(props.value)?.name;
  return (
    <DirectoryRow
      label={i18n.t('Customer')}
      {...props}
      name={name}
      Choices={CustomerSheet}
    />
  );
}

/** Shows the chosen site, and opens a sheet of them all. It cannot stand inside another sheet. */
export function SiteRow(props: DirectoryRowProps): ReactElement {
  const name = useSite(props.value)?.name;
  return (
    <DirectoryRow
      label={i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' })}
      {...props}
      name={name}
      Choices={SiteSheet}
    />
  );
}
