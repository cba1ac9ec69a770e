import { Keyboard, StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { toPlainLine } from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import type { IconName } from '@app/components/Icon';
import { InlineMessage } from '@app/components/InlineMessage';
import { ToolButton } from '@app/components/ToolButton';
import { useOnline } from '@app/data';
import { CameraModal } from '@app/features/capture/components/CameraModal';
import { ReadingFailure } from '@app/features/reading/components/ReadingFailure';
import { space } from '@app/theme';

import type { Tools } from '../hooks/useTagging';
import type { Tool } from '../tool';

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
  const online = useOnline();
  return (
    <View style={styles.bar}>
      {aiFill && online && (
        <ReadingFailure failure={aiFill.failure} onRetry={aiFill.start} />
      )}
      <ReadingFailure failure={readText.failure} onRetry={readText.start} />
      {aiFill && !online && (
        <InlineMessage tone="waiting" message="AI fill needs a connection" />
      )}
      <View style={styles.tools}>
        {toolButton(aiFill, 'AI fill', 'creation', !online)}
        {toolButton(readText, 'Read text', 'text-recognition')}
        {toolButton(scanQr, 'Scan QR', 'qrcode-scan')}
      </View>
      {scanQr?.undecided?.length === 0 && (
        <CameraModal
          title="Scan QR"
          hint="No code in the photo. Aim at one."
          onCode={scanQr.accept}
          onClose={scanQr.cancel}
        />
      )}
      {!!scanQr?.undecided?.length && (
        <ChoiceSheet
          visible
          title="Which code?"
          choices={scanQr.undecided.map(code => ({
            value: code,
            label: toPlainLine(code),
          }))}
          onChoose={scanQr.accept}
          onClose={scanQr.cancel}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  tools: { flexDirection: 'row', gap: space.sm },
  tool: { flex: 1 },
});
