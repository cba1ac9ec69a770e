import type { Windows } from '@app/device';

export function createBrowserWindows(): Windows {
  // Better at the start, where the page then names the browsers that it needs, than at the first photo.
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
