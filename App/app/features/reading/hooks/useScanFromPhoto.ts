import { useEffect, useState } from 'react';

import {
  isNumberKind,
  NUMBER_KINDS,
  NUMBER_LABELS,
  type NumberKind,
} from '@stowshot/data';

import { type Picture, useDevice } from '@app/device';

import { type FillField, type Fills, useFills } from './useFills';
import { type TaskState, useReadingTask } from './useReadingTask';
import { useReadPicture } from './useReadPicture';

interface NumberFields {
  getValue: (kind: NumberKind) => string;
  setValue: (kind: NumberKind, value: string) => void;
}

export interface Scan extends TaskState {
  fills: Fills;
  /** The last picture scanned. It is never stored. */
  picture: Picture | undefined;
  read: (picture: Picture) => void;
}

export function numberField(kind: NumberKind): FillField {
  return { id: kind, kind, label: NUMBER_LABELS[kind]() };
}

/** Fills a shipment's three numbers from a picture. */
export function useScanFromPhoto({ getValue, setValue }: NumberFields): Scan {
  const readPicture = useReadPicture();
  const { photoFiles } = useDevice();
  const { run, ...state } = useReadingTask();
  const [picture, setPicture] = useState<Picture>();
  const fills = useFills({
    fields: NUMBER_KINDS.map(numberField),
    getValue: id => (isNumberKind(id) ? getValue(id) : ''),
    setValue: (id, value) => isNumberKind(id) && setValue(id, value),
  });

  useEffect(
    () => () => picture && photoFiles.release(picture),
    [photoFiles, picture],
  );

  function read(chosen: Picture): void {
    setPicture(chosen);
    fills.clear();
    run(() => readPicture(chosen), fills.offerReading);
  }

  return { ...state, fills, picture, read };
}
