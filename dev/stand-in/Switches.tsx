import './switches.css';

import type { ReactElement } from 'react';

import type { Queue } from './backend/queue';

const SLOW_MS = 3000;

function Switch({
  label,
  onSwitch,
}: {
  label: string;
  onSwitch: (on: boolean) => void;
}): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        onChange={event => onSwitch(event.target.checked)}
      />
      {label}
    </label>
  );
}

/** Makes every call to the stand-in backend fail or crawl. */
export function Switches({ queue }: { queue: Queue }): ReactElement {
  return (
    <aside className="switches" aria-label="Stand-in backend">
      <strong>Stand-in</strong>
      <Switch
        label="Fail"
        onSwitch={on => (queue.faultFor = () => (on ? 'fail' : 'none'))}
      />
      <Switch
        label="Delay"
        onSwitch={on => (queue.delayMs = on ? SLOW_MS : 0)}
      />
    </aside>
  );
}
