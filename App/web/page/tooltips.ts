/** Gives a button without words its name as the browser's tooltip, since react-native-web passes no `title` on. */
export function offerTooltip({ target }: PointerEvent): void {
  if (!(target instanceof Element)) return;
  const button = target.closest<HTMLElement>('[role=button][aria-label]');
  if (button && !/\p{Letter}/u.test(button.innerText))
    button.title = button.ariaLabel ?? '';
}
