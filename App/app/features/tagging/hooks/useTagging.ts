import { useEffect, useEffectEvent, useReducer } from 'react';

import type { TagItem } from '@stowshot/data';

import { type Fills, useFills } from '@app/features/reading/hooks/useFills';

import { takesText } from '../formItems';
import {
  type DraftReview,
  type PhotoInShipment,
  reviewDraft,
} from '../reviewDraft';
import type { Tool } from '../tool';
import { useAiFill } from './useAiFill';
import { type Tray, useChipTray } from './useChipTray';
import { useReadText } from './useReadText';
import { type QrScan, useScanQr } from './useScanQr';
import { type TagDraft, useTagDraft } from './useTagDraft';

export interface Tools {
  aiFill: Tool | null;
  readText: Tool & { ocrText?: string };
  scanQr: QrScan | null;
}

interface Tagging {
  draft: TagDraft;
  review: DraftReview;
  fills: Fills;
  tray: Tray;
  tools: Tools;
  /** Rises each time that a tool has read something. */
  resultCount: number;
}

/** Joins a photo's draft tags to the three tools that fill them. */
export function useTagging(
  place: PhotoInShipment,
  fields: readonly TagItem[],
  /** AI fill was already chosen, beside the shutter. */
  readAtOnce: boolean,
): Tagging {
  const photoId = place.photo.id;
  const draft = useTagDraft(place.photo, fields);
  const fills = useFills({
    fields,
    getValue: id => draft.values[id] ?? '',
    setValue: draft.setValue,
  });
  const tray = useChipTray(fields.filter(takesText), draft, fills);
  const [resultCount, countResult] = useReducer(
    (count: number) => count + 1,
    0,
  );

  const showChips = (source: Tray['source']) => (values: string[]) => {
    tray.show(source, values);
    countResult();
  };
  const tools = {
    aiFill: useAiFill(photoId, fields, reading => {
      fills.offerReading(reading);
      countResult();
    }),
    readText: useReadText(photoId, showChips('ocr')),
    scanQr: useScanQr(photoId, fields, fills, showChips('qr')),
  };
  const startAiFill = useEffectEvent(() => tools.aiFill?.start());
  useEffect(() => {
    if (readAtOnce) startAiFill();
  }, [readAtOnce]);

  const review = reviewDraft(place, fields, draft);
  return { draft, review, fills, tray, tools, resultCount };
}
