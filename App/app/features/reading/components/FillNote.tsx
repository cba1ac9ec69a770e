import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  convertedFrom,
  type FileLocation,
  findingsFor,
  i18n,
  MOVE_CLOSER,
  normaliseTagValue,
  NOT_FOUND_IN_PHOTO,
} from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { Reveal } from '@app/components/Scroller';
import { Text } from '@app/components/Text';
import { space } from '@app/theme';

import type { FillField, Fills } from '../hooks/useFills';
import { FindingCrop } from './FindingCrop';
import { ReplaceQuestion } from './ReplaceQuestion';
import { ValueChips } from './ValueChips';

interface FillNoteProps {
  fills: Fills;
  field: FillField;
  /** What the field holds now. */
  value: string;
  /** The photo that was read. */
  image: FileLocation | undefined;
}

/** Goes under a field: where its value was read, "Replace?", the other numbers found, or that none was. */
export function FillNote({
  fills,
  field,
  value,
  image,
}: FillNoteProps): ReactElement | null {
  const note = fills.notes[field.id];
  if (!note) return null;

  const { read, reading } = note;
  const held = normaliseTagValue(field, value);
  const offered = note.asking && read !== held ? read : null;
  const typedInstead = read === null && value !== note.before;
  if (typedInstead || (!reading && offered === null)) return null;

  const findings = reading ? findingsFor(reading, field) : [];
  // The crop stays while the person corrects a misread character against it.
  const shown =
    findings.find(finding => finding.value === (offered ?? held)) ??
    findings.find(finding => finding.value === read) ??
    // A weight that was typed as 28.310 agrees with the 28310 that was read.
    (read === null ? undefined : findings[0]);
  const others = [...new Set(findings.map(finding => finding.value))].filter(
    other =>
      other !== held &&
      other !== offered &&
      (read !== held || other !== shown?.value),
  );
  const original = convertedFrom(reading?.door, field);
  const othersLabel = original
    ? i18n.t('Converted from the door')
    : i18n.t('Also in the photo');

  return (
    <View style={styles.note}>
      {read === null && (
        <InlineMessage tone="waiting" message={NOT_FOUND_IN_PHOTO()} />
      )}
      {read === null && reading?.unsure?.some(kind => kind === field.kind) && (
        <InlineMessage
          tone="waiting"
          icon="camera-outline"
          message={MOVE_CLOSER()}
        />
      )}
      {reading && shown && image && (
        <FindingCrop
          image={image}
          finding={{ ...shown, value: original ?? shown.value }}
          aspectRatio={reading.aspectRatio}
        />
      )}
      {original && read !== null && (
        <Text variant="caption" color="muted">
          {i18n.t(
            'Read as {original} and converted. A figure painted in {unit} may differ.',
            { original, unit: field.unit ?? '' },
          )}
        </Text>
      )}
      {offered !== null && (
        <Reveal>
          <ReplaceQuestion
            field={field}
            read={offered}
            onKeep={() => fills.answer(field.id)}
            onReplace={() => fills.answer(field.id, offered)}
          />
        </Reveal>
      )}
      {others.length > 0 && (
        <View>
          <Text aria-hidden variant="caption" color="muted">
            {othersLabel}
          </Text>
          <ValueChips
            label={othersLabel}
            kind={field.kind}
            values={others}
            onChoose={other => fills.answer(field.id, other)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.sm, paddingTop: space.sm },
});
