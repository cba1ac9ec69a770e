import { useEffect, useState } from 'react';

import type { CallInput, Language, ListPreview, Problem } from '@stowshot/data';

import { useBackend, useOnline } from '@app/data';
import { useSettled } from '@app/hooks/useSettled';
import { useLanguage } from '@app/language';
import { problemOf } from '@app/utils/problemOf';

export type ListRequest = CallInput<'previewList'>;

export interface PreviewState {
  /** The latest preview of this list. It stays while another way to read the list is tried. */
  preview?: ListPreview;
  /** Whether the preview answers the request as it is now. */
  isCurrent: boolean;
  problem?: Problem;
  refresh: () => void;
}

/** What importing this very list would do. `useServerData` would put the whole file in the store. */
export function useListPreview(request: ListRequest | undefined): PreviewState {
  const backend = useBackend();
  const online = useOnline();
  const language = useLanguage();
  const asked = useSettled(request);
  const [answer, setAnswer] = useState<{
    to: ListRequest;
    /** The server words the preview's notes. */
    language: Language;
    problem?: Problem;
  }>();
  const [last, setLast] = useState<{ of: ListRequest; preview: ListPreview }>();
  // A reply that is under way at a refresh may be out of date too.
  const [round, setRound] = useState(0);
  const answered = answer?.to === asked && answer?.language === language;

  useEffect(() => {
    if (!asked || !online || answered) return;
    const wish = new AbortController();
    const { signal } = wish;
    backend.call('previewList', asked, { signal }).then(
      preview => {
        if (signal.aborted) return;
        setLast({ of: asked, preview });
        setAnswer({ to: asked, language });
      },
      (error: unknown) => {
        if (!signal.aborted)
          setAnswer({ to: asked, language, problem: problemOf(error) });
      },
    );
    return () => wish.abort();
  }, [backend, online, asked, answered, language, round]);

  const current = answer?.to === request ? answer : undefined;
  const isSameList =
    last?.of.file === request?.file && last?.of.text === request?.text;
  return {
    preview: isSameList ? last?.preview : undefined,
    isCurrent: !!current && !current.problem,
    problem: current?.problem,
    refresh() {
      setAnswer(undefined);
      setRound(count => count + 1);
    },
  };
}
