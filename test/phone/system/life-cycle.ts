// Whether the app is in view, and its timers. Out of view they stand still, unless a background task keeps it running.
import * as node from 'node:timers';

import { emit } from './modules';

const timers = new Map();
const overdue = new Map();
const tasks = new Set();
let lastId = 0;

export let appState = 'active';

export const isRunning = () => appState !== 'background' || tasks.size > 0;

function runOverdue() {
  for (const [id, run] of overdue) {
    if (!isRunning()) return;
    overdue.delete(id);
    run();
  }
}

/** Android knows `active` and `background`. iOS passes through `inactive` on its way out. */
export function setAppState(state) {
  appState = state;
  emit('appStateDidChange', { app_state: state });
  runOverdue();
}

/** For the double of a background task: timers run until the returned function is called. */
export function keepRunning() {
  const end = () => void tasks.delete(end);
  tasks.add(end);
  node.setImmediate(runOverdue);
  return end;
}

export function resetLifeCycle() {
  tasks.clear();
  if (appState !== 'active') setAppState('active');
}

const starter =
  schedule =>
  (callback, delay, ...args) => {
    const id = ++lastId;
    const fallDue = () => {
      overdue.set(id, () => callback(...args));
      runOverdue();
    };
    timers.set(id, schedule(fallDue, delay));
    return id;
  };

function clear(id) {
  node.clearTimeout(timers.get(id));
  timers.delete(id);
  overdue.delete(id);
}

export const clearTimers = () => [...timers.keys()].forEach(clear);

export const TIMERS = {
  setTimeout: starter(node.setTimeout),
  setInterval: starter(node.setInterval),
  requestAnimationFrame: draw =>
    TIMERS.setTimeout(() => draw(performance.now()), 16),
  clearTimeout: clear,
  clearInterval: clear,
  cancelAnimationFrame: clear,
};
