import { useEffect, useEffectEvent, useState } from 'react';

import {
  awaitsReading,
  findingsFor,
  kindsToRead,
  type Step,
  type TagItem,
} from '@stowshot/data';

import { selectFrozenSteps, useAllSteps, useTagItems } from '@app/data';
import { type Fills, useFills } from '@app/features/reading/hooks/useFills';
import { useReadUnasked } from '@app/features/reading/hooks/useReadUnasked';
import { useStoreSelector } from '@app/redux';

import { takesText } from '../formItems';
import {
  type DraftReview,
  type PhotoInShipment,
  reviewDraft,
} from '../reviewDraft';
import type { Tool } from '../tool';
import { useAiFill } from './useAiFill';
import { TRAY, type Tray, useChipTray } from './useChipTray';
import { type TextReading, useReadText } from './useReadText';
import { type QrScan, useScanQr } from './useScanQr';
import { type Spotlight, useSpotlight } from './useSpotlight';
import { type TagDraft, useTagDraft } from './useTagDraft';

export interface Tools {
  aiFill: Tool | null;
  readText: TextReading;
  scanQr: QrScan | null;
}

export interface Tagging {
  draft: TagDraft;
  review: DraftReview;
  fills: Fills;
  tray: Tray;
  tools: Tools;
  spotlight: Spotlight;
}

/** Joins a photo's draft tags to the three tools that fill them. */
export function useTagging(
  place: PhotoInShipment,
  step: Step,
  /** AI fill was already chosen, beside the shutter. */
  readAtOnce: boolean,
): Tagging {
  const photoId = place.photo.id;
  const draft = useTagDraft(place.photo, step);
  const fields = draft.liveFields;
  const fills = useFills({
    fields,
    getValue: id => draft.values[id] ?? '',
    getQuantity: id => draft.tags[id]?.quantity,
    setValue: draft.setValue,
  });
  const textFields = draft.fields.filter(takesText);
  const spotlight = useSpotlight();
  const tray = useChipTray(textFields, draft, fills, spotlight.shineOn);

  // After a retake, anyone's, a crop would be cut from a picture that was never read.
  const [readId, setReadId] = useState(photoId);
  if (readId !== photoId) {
    setReadId(photoId);
    fills.clear();
    if (tray.reading) tray.close();
  }

  const subject = { photoId, kinds: kindsToRead(fields) };
  useReadUnasked(
    awaitsReading(step, place.shipment) ? [subject] : [],
    tray.suggest,
  );

  // What a tool has read must be seen before it is saved.
  function showResult(filled: readonly TagItem[], inTray = false): void {
    const ids = filled.map(({ id }) => id);
    spotlight.shineOn(inTray ? [TRAY, ...ids] : ids);
  }
  const tools = {
    aiFill: useAiFill(subject, reading => {
      fills.offerReading(reading);
      showResult(
        fields.filter(field => findingsFor(reading, field).length > 0),
      );
    }),
    readText: useReadText(subject, (lines, numbers) => {
      tray.show('ocr', lines, numbers);
      showResult(textFields, true);
    }),
    scanQr: useScanQr(photoId, draft, fills, (use, hasOtherUses) => {
      tray.show('qr', use.leftovers);
      showResult(
        fields.filter(({ id }) => id in use.values),
        hasOtherUses || use.leftovers.length > 0,
      );
    }),
  };
  const startAiFill = useEffectEvent(() => tools.aiFill?.start());
  useEffect(() => {
    if (readAtOnce) startAiFill();
  }, [readAtOnce]);

  const frozenSteps = useStoreSelector(state =>
    selectFrozenSteps(state, place.shipment.id),
  );
  const steps = [...useAllSteps(), ...(frozenSteps ?? [])];
  const review = reviewDraft(place, draft, useTagItems(), steps);
  return { draft, review, fills, tray, tools, spotlight };
}
