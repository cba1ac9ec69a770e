// A change of language redraws the app from its root and from each screen's. These reach what React would skip.
import {
  type ComponentType,
  type DependencyList,
  memo as memoByProps,
  type ReactElement,
  useMemo,
  useSyncExternalStore,
} from 'react';

import type { Language } from '@stowshot/data';

import { presentSpeech, watchSpeech } from './speech';

/** Redraws the component whenever the language changes. */
export function useLanguage(): Language {
  return useSyncExternalStore(watchSpeech, () => presentSpeech().language);
}

/** The language for which English stands in, because it could not be fetched. */
export function useMissingLanguage(): Language | undefined {
  return useSyncExternalStore(watchSpeech, () => presentSpeech().missing);
}

/** `useMemo` for a value that holds words. */
export function useWorded<Value>(
  compute: () => Value,
  dependencies: DependencyList,
): Value {
  const language = useLanguage();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks them where this hook is called.
  return useMemo(compute, [...dependencies, language]);
}

/** React's `memo`, which also redraws in a new language. */
export function memo<Props extends object>(
  Component: ComponentType<Props>,
): ComponentType<Props> {
  return memoByProps(function InLanguage(props: Props): ReactElement {
    useLanguage();
    return <Component {...props} />;
  });
}
