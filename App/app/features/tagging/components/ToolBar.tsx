import { Keyboard, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import type { IconName } from '@app/components/Icon';
import { InlineMessage } from '@app/components/InlineMessage';
import { ToolButton } from '@app/components/ToolButton';
import { useReach } from '@app/data';
import { ReadingFailure } from '@app/features/reading/components/ReadingFailure';
import { space } from '@app/theme';

import type { Tools } from '../hooks/useTagging';
import type { Tool } from '../tool';

const NO_AI_FILL = {
  offline: () => i18n.t('AI fill needs a connection'),
  serverDown: () => i18n.t('AI fill needs the server, which is not answering'),
};

function toolButton(
  tool: Tool | null,
  label: string,
  icon: IconName,
  disabled = false,
): ReactElement | null {
  if (!tool) return null;
  const start = (): void => {
    Keyboard.dismiss();
    tool.start();
  };
  return (
    <ToolButton
      label={label}
      icon={icon}
      disabled={disabled}
      busy={tool.busy}
      onPress={start}
      style={styles.tool}
    />
  );
}

export function ToolBar({ aiFill, readText, scanQr }: Tools): ReactElement {
  const reach = useReach();
  const online = reach === 'online';
  return (
    <View style={styles.bar}>
      {aiFill && online && (
        <ReadingFailure failure={aiFill.failure} onRetry={aiFill.start} />
      )}
      <ReadingFailure failure={readText.failure} onRetry={readText.start} />
      {readText.cutShort && (
        <InlineMessage
          tone="waiting"
          message={i18n.t(
            'Read text ran out of time before it had read everything. Type what is missing, or take a closer photo.',
          )}
        />
      )}
      {aiFill && !online && (
        <InlineMessage tone="waiting" message={NO_AI_FILL[reach]()} />
      )}
      <View style={styles.tools}>
        {toolButton(aiFill, i18n.t('AI fill'), 'creation', !online)}
        {toolButton(
          readText,
          i18n.t({ id: 'Read text [a button]', message: 'Read text' }),
          'text-recognition',
        )}
        {toolButton(scanQr, i18n.t('Scan QR'), 'qrcode-scan')}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  tools: { flexDirection: 'row', gap: space.sm },
  tool: { flex: 1 },
});
