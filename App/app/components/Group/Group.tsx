import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';

import { Text } from '@app/components/Text';
import { makeStyles, radius, space } from '@app/theme';

interface GroupProps {
  label?: string;
  /** Explains the rows above it. */
  footer?: string;
  /** For text fields, which need room round them instead of lines between them. */
  form?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** An inset card of rows, with its own side and bottom margins. */
export function Group({
  label,
  footer,
  form,
  style,
  children,
}: GroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.group, style]}>
      {!!label && (
        <Text
          variant="groupLabel"
          color="muted"
          heading={2}
          style={styles.note}
        >
          {label}
        </Text>
      )}
      <View style={[styles.card, form && styles.form]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && !form && <Divider style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
      {!!footer && (
        <Text variant="caption" color="muted" style={styles.note}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { marginHorizontal: space.lg, marginBottom: space.xl, gap: space.sm },
  note: { marginHorizontal: space.lg },
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  form: { padding: space.lg, gap: space.lg },
  separator: { marginLeft: space.lg },
}));
