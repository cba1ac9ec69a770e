import type { Windows } from '@app/device';

export function createBrowserWindows(): Windows {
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
