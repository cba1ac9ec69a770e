// A signature's value is the signer's name, a bar and a drawing: "Ann Lee|1000x500;L120,300 180,140 240,310".
import * as z from 'zod';

import { type Drawing, readDrawing, writeDrawing } from '../drawing/drawing';
import { drawingSchema } from '../drawing/schema';
import { hasWriting } from '../drawing/strokes';
import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import { charactersOf, toEnteredLine } from '../text';
import { type KindRules, PLAIN } from './kind';

const NAME_LENGTH = 100;

export const NO_NAME: Words = () => i18n.t('No name given');

export interface Signature {
  name: string;
  drawing: Drawing | null;
}

type SignatureSettings = {
  /** Whoever tags the photo signs, so the form offers their name. */
  ownName?: boolean;
};

/** A bar that no drawing follows is part of the name. */
function split(value: string): [name: string, drawn?: string] {
  const bar = value.lastIndexOf('|');
  const drawn = value.slice(bar + 1);
  return bar >= 0 && readDrawing(drawn)
    ? [value.slice(0, bar), drawn]
    : [value];
}

function join(name: string, drawn: string | null | undefined): string {
  return drawn ? `${name}|${drawn}` : name;
}

export function readSignature(value: string): Signature {
  const [name, drawn] = split(value);
  return { name, drawing: readDrawing(drawn) };
}

export function writeSignature({ name, drawing }: Signature): string {
  return join(name, drawing && writeDrawing(drawing));
}

export const signature: KindRules<SignatureSettings> = {
  ...PLAIN,
  settings: {
    ownName: z.boolean({
      error: () => i18n.t('Own name must be true or false'),
    }),
  },
  normalise(text) {
    const [name, drawn] = split(toEnteredLine(text));
    return join(name.trim(), drawn);
  },
  error(value) {
    const [name, drawn] = split(value);
    const drawing = readDrawing(drawn);
    if (!drawing) return i18n.t('The signature is missing');
    const fault = drawingSchema.safeParse(drawn).error?.issues[0];
    if (fault) return fault.message;
    if (!hasWriting(drawing))
      return i18n.t(
        'That is too little for a signature. Go on signing, or clear it.',
      );
    if (!name) return i18n.t("Enter the signer's name");
    if (charactersOf(name).length > NAME_LENGTH)
      return i18n.t('A name may have at most {most} characters', {
        most: NAME_LENGTH,
      });
    return null;
  },
  present({ value }) {
    const [name, drawing] = split(value);
    return drawing ? { text: name || NO_NAME(), drawing } : { text: name };
  },
  expectedAsText: true,
  maxLength: NAME_LENGTH + 1 + LIMITS.drawingLength,
};
