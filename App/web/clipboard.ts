/** Safari lets a page copy only during a tap, so the copying starts at once and the browser waits for the text. */
export async function copyComingText(text: Promise<string>): Promise<void> {
  const type = 'text/plain';
  const blob = text.then(words => new Blob([words], { type }));
  // A text that never comes is for the caller to report.
  blob.catch(() => undefined);
  await navigator.clipboard.write([new ClipboardItem({ [type]: blob })]);
}
