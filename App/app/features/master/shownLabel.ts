import { i18n, type TagItem } from '@stowshot/data';

/** An item's label, or what stands for it until one is typed. */
export function shownLabel({
  kind,
  label,
}: Pick<TagItem, 'kind' | 'label'>): string {
  return (
    label.trim() || (kind === 'title' ? i18n.t('New title') : i18n.t('New tag'))
  );
}
