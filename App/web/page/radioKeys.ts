const STEPS: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

/** The arrow keys go round a group of radios. Only Space chooses, since a choice may close a sheet or change a role. */
export function moveAmongRadios(event: KeyboardEvent): void {
  const { key, altKey, metaKey, target } = event;
  const step = STEPS[key];
  if (!step || altKey || metaKey || !(target instanceof HTMLElement)) return;
  const group = target.closest('[role=radiogroup]');
  if (!group) return;

  event.preventDefault();
  const radios = [
    ...group.querySelectorAll<HTMLElement>('[role=radio]:not([aria-disabled])'),
  ];
  radios.at((radios.indexOf(target) + step) % radios.length)?.focus();
}
