let answer: Promise<boolean> | undefined;

/** Asks the browser never to erase what the site stores. Once a page, since Firefox passes the question to the person. */
export function askToPersist(): Promise<boolean> {
  // A private WebKit window has no `navigator.storage`.
  answer ??= Promise.resolve(navigator.storage?.persist() ?? false).catch(
    () => false,
  );
  return answer;
}

/** Reports whether the browser has promised that, now and whenever it may have, until the signal aborts. */
export function watchPersistence(
  onAnswer: (promised: boolean) => void,
  signal: AbortSignal,
): void {
  async function look(): Promise<void> {
    const promised = await navigator.storage?.persisted().catch(() => false);
    if (!signal.aborted) onAnswer(!!promised);
  }
  function askAgain(): void {
    answer = undefined;
    void askToPersist().then(look);
  }

  // Firefox gives no answer for as long as the person ignores its question.
  void look();
  void askToPersist().then(look);
  addEventListener('appinstalled', askAgain, { signal });
}
