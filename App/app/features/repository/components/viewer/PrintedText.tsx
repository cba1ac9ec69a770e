import { type ReactElement, useState } from 'react';

import { findInPrint, i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Text } from '@app/components/Text';
import { makeStyles, space } from '@app/theme';

interface PrintedTextProps {
  /** Each is one reader's version of the whole photo. */
  texts: string[];
}

/** Why a search found a photo that may bear no such tag. */
export function MatchedText({
  texts,
  query,
}: PrintedTextProps & { query: string }): ReactElement | null {
  const styles = useStyles();
  const found = texts.map(text => findInPrint(text, query)).find(Boolean);
  if (!found) return null;
  const [before, match, after] = found;
  return (
    <Group label={i18n.t('Found in the photo')}>
      <Text mono selectable color="muted" style={styles.print}>
        {before}
        <Text mono color="onAccent" style={styles.match}>
          {match}
        </Text>
        {after}
      </Text>
    </Group>
  );
}

export function PrintedText({
  texts: [text],
}: PrintedTextProps): ReactElement | null {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  if (!text) return null;
  return (
    <Group
      footer={
        open
          ? i18n.t('Read by machine, so check it against the photo.')
          : undefined
      }
    >
      <Row
        icon="text-recognition"
        label={i18n.t('Text in the photo')}
        expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <Text mono selectable variant="callout" style={styles.print}>
          {text}
        </Text>
      )}
    </Group>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  print: { paddingHorizontal: space.lg, paddingVertical: space.md },
  match: { backgroundColor: colors.accent },
}));
