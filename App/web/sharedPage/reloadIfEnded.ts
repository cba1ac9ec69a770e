let isAsking = false;

/** A link can end or pause while its page is open. Loaded again, the page says which. Asking counts as no view. */
export async function reloadIfEnded(): Promise<void> {
  if (isAsking) return;
  isAsking = true;
  const reply = await fetch(`/api${location.pathname}`, {
    method: 'HEAD',
  }).catch(() => null);
  isAsking = false;
  if (reply?.status === 404) location.reload();
}
