import type { Step } from '@stowshot/data';

export function stepIdOf(steps: Step[], name: string): string {
  const step = steps.find(each => each.name === name);
  if (!step) throw new Error(`The master has no step named ${name}`);
  return step.id;
}

export function itemIdOf(steps: Step[], label: string): string {
  const item = steps
    .flatMap(step => step.items)
    .find(each => each.label === label);
  if (!item) throw new Error(`The master has no item labelled ${label}`);
  return item.id;
}
