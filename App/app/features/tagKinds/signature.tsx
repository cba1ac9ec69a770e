import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  describeMismatch,
  type Drawing,
  i18n,
  readSignature,
  type Signature,
  tagValueError,
  withoutLastStroke,
  writeSignature,
} from '@stowshot/data';

import { AnswerField } from '@app/components/AnswerField';
import { Button } from '@app/components/Button';
import { DrawingSurface } from '@app/components/DrawingSurface';
import { Ink } from '@app/components/Ink';
import { SwitchRow } from '@app/components/Row';
import { TextField } from '@app/components/TextField';
import { useUser } from '@app/data';
import { makeStyles, radius, size, space } from '@app/theme';

import type { ControlProps, KindParts } from './kind';

const BLANK: Drawing = { width: 1000, height: 500, strokes: [] };

function SignatureControl({
  item: { label, required, ...item },
  tag: { value, valid },
  refusal,
  mismatch,
  onChange,
  onFocus,
  onBlur,
}: ControlProps): ReactElement {
  const styles = useStyles();
  const user = useUser();
  const [offeredName, setOfferedName] = useState(
    (item.ownName && user?.displayName) || '',
  );
  // A signature that was there already takes no strokes, or a finger that scrolls the form would add to it.
  const [signing, setSigning] = useState(false);
  const held = readSignature(value || offeredName);
  const drawing = held.drawing ?? BLANK;
  const signed = drawing.strokes.length > 0;

  function change(part: Partial<Signature>): void {
    const next = writeSignature({ ...held, ...part });
    // A name that was only offered is no value.
    onChange({ value: next === offeredName ? '' : next });
  }

  return (
    <AnswerField
      label={label}
      required={required}
      answered={value !== ''}
      onClear={() => onChange({ value: '' })}
      action={
        signed &&
        signing && (
          <Button
            kind="plain"
            label={i18n.t('Undo')}
            onPress={() => change({ drawing: withoutLastStroke(drawing) })}
          />
        )
      }
    >
      {signed && !signing ? (
        <View
          role="img"
          aria-label={i18n.t('{label}: signed', { label })}
          style={styles.pad}
        >
          <Ink drawing={drawing} pen="ballpoint" />
        </View>
      ) : (
        <DrawingSurface
          label={i18n.t('{label}: sign here', { label })}
          drawing={drawing}
          pen="ballpoint"
          shape="line"
          onChange={next => {
            setSigning(true);
            change({ drawing: next });
          }}
          style={styles.pad}
        >
          <View style={styles.line} />
        </DrawingSurface>
      )}
      <TextField
        label={i18n.t("Signer's name")}
        autoCapitalize="words"
        autoCorrect={false}
        // Read-only once saved, so that nobody puts another name under the signature.
        readOnly={!!valid}
        value={held.name}
        error={refusal ?? tagValueError(item, value)}
        flag={mismatch && describeMismatch(mismatch)}
        hint={
          valid
            ? i18n.t('To change the name, clear the signature and sign again.')
            : null
        }
        onChangeText={name => {
          setOfferedName('');
          change({ name });
        }}
        onFocus={onFocus}
        onBlur={onBlur}
      />
    </AnswerField>
  );
}

export const signature: KindParts = {
  name: () => i18n.t('Signature'),
  icon: 'draw',
  explanation: () =>
    i18n.t(
      "Signed on the screen. It is valid with both the strokes and the signer's name.",
    ),
  usualLabel: () => i18n.t('Signature'),
  Control: SignatureControl,
  Settings: ({ item, onChange }) => (
    <SwitchRow
      label={i18n.t('The operator signs')}
      detail={i18n.t(
        'Their name is then filled in. Leave this off for a driver or a customer.',
      )}
      value={!!item.ownName}
      onChange={on => onChange({ ownName: on || undefined })}
    />
  ),
  describeSettings: ({ ownName }) =>
    ownName
      ? i18n.t({
          id: 'by the operator [who signs]',
          message: 'by the operator',
        })
      : '',
};

const useStyles = makeStyles(({ colors }) => ({
  pad: {
    aspectRatio: BLANK.width / BLANK.height,
    width: '100%',
    maxWidth: size.sheet,
    marginBottom: space.md,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  line: {
    height: '75%',
    marginHorizontal: space.xl,
    borderBottomWidth: size.border,
    borderColor: colors.border,
  },
}));
