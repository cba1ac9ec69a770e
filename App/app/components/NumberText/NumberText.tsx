import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text as Span } from 'react-native';

import { groupContainerNumber, type TagKind } from '@stowshot/data';

import { Text, type TextProps } from '@app/components/Text';
import { space } from '@app/theme';

interface NumberTextProps extends Omit<TextProps, 'children'> {
  value: string;
  kind?: TagKind;
}

/** A number in the monospaced face. A container number's gaps are letter spacing, so that it copies without spaces. */
export function NumberText({
  value,
  kind,
  ...props
}: NumberTextProps): ReactElement {
  const groups =
    kind === 'container' ? groupContainerNumber(value).split(' ') : [value];
  return (
    <Text mono {...props}>
      {groups.slice(0, -1).map((group, index) => (
        <Fragment key={index}>
          {group.slice(0, -1)}
          <Span style={styles.gapAfter}>{group.slice(-1)}</Span>
        </Fragment>
      ))}
      {groups.at(-1)}
    </Text>
  );
}

const styles = StyleSheet.create({
  gapAfter: { letterSpacing: space.xs + space.xxs },
});
