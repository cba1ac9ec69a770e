import type { Windows } from '@app/device';

export function createBrowserWindows(): Windows {
  // Fails now and not at the first photo, because a failure at the start makes the page name the browsers that it
  // needs.
  if (!navigator.locks) throw new Error('This browser has no Web Locks');
  const tabs = new BroadcastChannel('stowshot');
  return {
    withLock: (name, work, options) =>
      navigator.locks.request(name, options ?? {}, work),
    channel: {
      post: message => tabs.postMessage(message),
      listen: onMessage =>
        tabs.addEventListener('message', event => onMessage(event.data)),
    },
  };
}
