import {
  type ApiKey,
  i18n,
  type KeyRole,
  lookUp,
  spellOut,
  type Words,
} from '@stowshot/data';

import type { Question } from '@app/components/Confirm';

type FormatTime = (instant: string) => string;

export const KEY_RIGHTS: Record<KeyRole, { label: Words; detail: Words }> = {
  viewer: {
    label: () => i18n.t('Viewer'),
    detail: () =>
      i18n.t('Reads every shipment, photo and report, but changes nothing'),
  },
  operator: {
    label: () => i18n.t('Operator'),
    detail: () =>
      i18n.t(
        'Also creates, edits and submits shipments, adds photos and sends links. It can delete the shipments that it has created.',
      ),
  },
};

export function rightsOf({ role }: ApiKey): string {
  return lookUp(KEY_RIGHTS, role)?.label() ?? spellOut(role);
}

export function lastUseOf(
  { lastUsedAt }: ApiKey,
  formatTime: FormatTime,
): string {
  return lastUsedAt
    ? i18n.t('Last used {time}', { time: formatTime(lastUsedAt) })
    : i18n.t('Never used');
}

export function revokingQuestion(
  key: ApiKey,
  formatTime: FormatTime,
): Question {
  return {
    title: i18n.t('Revoke “{name}”?', { name: key.name }),
    message: [
      lastUseOf(key, formatTime),
      i18n.t(
        'Any system that uses this key is shut out at once. What it has done stays, under its name.',
      ),
    ].join('\n\n'),
    confirmLabel: i18n.t('Revoke'),
    destructive: true,
  };
}
