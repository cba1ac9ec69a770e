// Commas, full stops and the space between sentences differ in Chinese, so they are messages too.
// Hermes has no Intl.ListFormat.
import { i18n } from './i18n';

function join(
  parts: readonly string[],
  pair: (first: string, second: string) => string,
): string {
  return parts.length > 0 ? parts.reduce(pair) : '';
}

/** "A, B, C" */
export function joinWithCommas(items: readonly string[]): string {
  return join(items, (first, second) =>
    i18n.t(
      {
        id: '{first}, {second} [items of a list]',
        message: '{first}, {second}',
      },
      { first, second },
    ),
  );
}

/** "A, B and C" */
export function joinWithAnd(items: readonly string[]): string {
  if (items.length < 2) return items.join();
  return i18n.t(
    {
      id: '{others} and {last} [the end of a list]',
      message: '{others} and {last}',
    },
    {
      others: joinWithCommas(items.slice(0, -1)),
      last: items.slice(-1).join(),
    },
  );
}

/** Complete sentences, one after another. Those that are not said may be false or empty. */
export function joinSentences(
  sentences: readonly (string | false | null | undefined)[],
): string {
  return join(
    sentences.flatMap(sentence => sentence || []),
    (first, second) =>
      i18n.t(
        {
          id: '{first} {second} [two whole sentences]',
          message: '{first} {second}',
        },
        { first, second },
      ),
  );
}

/** Messages that have no full stop of their own, one after another: "Not saved. The device is full" */
export function joinWithStops(
  messages: readonly (string | false | null | undefined)[],
): string {
  return join(
    messages.flatMap(message => message || []),
    (first, second) => joinSentences([asSentence(first), second]),
  );
}

/** Gives a message a full stop, for where it stands among other sentences. */
export function asSentence(message: string): string {
  return i18n.t(
    { id: '{message}. [adds a full stop]', message: '{message}.' },
    { message },
  );
}
