import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n, settingsOf, type TagValue } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { TagForm } from '@app/features/tagging/components/TagForm';
import type { FormItem } from '@app/features/tagKinds/kind';
import { makeStyles, radius, size, space } from '@app/theme';

import { shownLabel } from '../shownLabel';

interface FormPreviewProps {
  stepName: string;
  items: readonly FormItem[];
}

/** The very form that an operator gets for this step. It can be tried, and keeps nothing. */
export function FormPreview({
  stepName,
  items,
}: FormPreviewProps): ReactElement {
  const styles = useStyles();
  const [tried, setTried] = useState<Record<string, TagValue>>({});
  // What was tried under another kind or other settings would only show as wrong.
  const keys = Object.fromEntries(
    items.map(item => [
      item.id,
      JSON.stringify([item.id, item.kind, settingsOf(item)]),
    ]),
  );
  const tags = Object.fromEntries(
    Object.entries(keys).map(([id, key]) => [id, tried[key]]),
  );
  return (
    <View
      role="region"
      aria-label={i18n.t({ id: 'Preview [noun]', message: 'Preview' })}
      style={styles.preview}
    >
      <View style={styles.head}>
        <Text variant="caption" color="muted" centered>
          {i18n.t('Preview: what operators see')}
        </Text>
        <Text variant="heading" centered numberOfLines={2}>
          {stepName.trim() || i18n.t('New step')}
        </Text>
      </View>
      <View style={styles.photo}>
        <Icon name="camera-outline" color="border" size={size.iconLarge} />
      </View>
      <TagForm
        items={items.map(item => ({ ...item, label: shownLabel(item) }))}
        tags={tags}
        onChange={(itemId, tag) =>
          setTried({ ...tried, [keys[itemId] ?? '']: tag })
        }
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  preview: {
    marginHorizontal: space.lg,
    marginBottom: space.xl,
    paddingBottom: space.sm,
    borderRadius: radius.xl,
    borderWidth: size.ring,
    borderColor: colors.separator,
  },
  head: { padding: space.md },
  photo: {
    alignItems: 'center',
    justifyContent: 'center',
    height: size.thumbnail,
    marginHorizontal: space.lg,
    marginBottom: space.lg,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
}));
