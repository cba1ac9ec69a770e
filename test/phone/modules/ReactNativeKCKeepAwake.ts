// One switch for the whole app, which counts no callers.
export let isScreenHeld = false;

export const reset = () => void (isScreenHeld = false);

export default {
  activate: () => void (isScreenHeld = true),
  deactivate: reset,
};
