import type { ReactElement } from 'react';

import { NUMBER_FIELDS, NUMBER_KINDS, type NumberKind } from '@stowshot/data';

import { NumberText } from '@app/components/NumberText';
import { Text, type TextProps } from '@app/components/Text';

export function numberKindOf(field: string): NumberKind | undefined {
  return NUMBER_KINDS.find(kind => NUMBER_FIELDS[kind] === field);
}

interface ListValueProps extends Omit<TextProps, 'children'> {
  field: string;
  text: string;
}

export function ListValue({
  field,
  text,
  ...props
}: ListValueProps): ReactElement {
  const kind = numberKindOf(field);
  return kind ? (
    <NumberText {...props} kind={kind} value={text} />
  ) : (
    <Text {...props}>{text}</Text>
  );
}
