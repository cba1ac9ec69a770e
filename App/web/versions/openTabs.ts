const OPEN_TAB = 'open-tab';

/** Lets other tabs see this one for as long as it is open. */
export function countThisTab(): Promise<void> {
  return new Promise(counted => {
    void navigator.locks.request(OPEN_TAB, { mode: 'shared' }, () => {
      counted();
      return new Promise(() => {});
    });
  });
}

/** Another tab may run another version of the website, and need that version's files. */
export async function isOnlyTab(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.filter(({ name }) => name === OPEN_TAB).length <= 1;
}
