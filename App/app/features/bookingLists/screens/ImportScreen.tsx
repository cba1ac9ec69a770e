import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { DropCue } from '@app/components/DropCue';
import { Editor, useDraftState } from '@app/components/Editor';
import { useDefaultMasterId, useOnline, useSites } from '@app/data';
import { MasterChoice } from '@app/features/shipments/components/MasterChoice';
import { ALL_SITES } from '@app/features/shipments/shipmentFilter';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';
import { size } from '@app/theme';

import { ListColumns, type Reading } from '../components/ListColumns';
import { ListSource } from '../components/ListSource';
import { Preview } from '../components/Preview';
import { type ListFile, useListFile } from '../hooks/useListFile';
import { useListImport } from '../hooks/useListImport';
import { type PreviewState, useListPreview } from '../hooks/useListPreview';
import { type Picks, type Tally, tallyOf } from '../picks';

interface Source {
  file?: ListFile;
  pasted: string;
}

function saveLabel(
  { preview, isCurrent, problem }: PreviewState,
  { created, updated, decisions }: Tally,
): string {
  if (!preview || problem) return i18n.t('Import');
  if (!isCurrent) return i18n.t('Checking the list…');
  if (!preview.dateOrder) return i18n.t('Say first which day is meant');
  if (created > 0 && updated > 0)
    return i18n.t(
      {
        id: 'Import {created, number} and update {updated, number} [shipments]',
        message: 'Import {created, number} and update {updated, number}',
      },
      { created, updated },
    );
  if (created > 0)
    return i18n.t(
      'Import {created, plural, one {# shipment} other {# shipments}}',
      { created },
    );
  if (updated > 0)
    return i18n.t('Update {updated, plural, one {# draft} other {# drafts}}', {
      updated,
    });
  return decisions.length > 0
    ? i18n.t('Save the answers')
    : i18n.t('Nothing to import');
}

export function ImportScreen({
  navigation,
}: ScreenProps<'ImportShipments'>): ReactElement {
  const online = useOnline();
  const hasSites = useSites().length > 0;
  const [source, setSource] = useDraftState<Source>('source', { pasted: '' });
  const [reading, setReading] = useDraftState<Reading>('reading', {});
  const [picks, setPicks] = useDraftState<Picks>('picks', {});
  const [chosenMasterId, setMasterId] = useDraftState<string | undefined>(
    'master',
    undefined,
  );
  // Always sent, since the server's own default can be a master without steps.
  const defaultMasterId = useDefaultMasterId();
  const masterId = chosenMasterId ?? defaultMasterId;
  const [overtaken, setOvertaken] = useState(0);
  const { file, pasted } = source;

  const request = useMemo(() => {
    if (!file && !pasted) return undefined;
    return {
      ...(file ? { file: file.base64 } : { text: pasted }),
      ...reading,
      masterId,
    };
  }, [file, pasted, reading, masterId]);
  const state = useListPreview(request);
  const { preview } = state;
  const tally = useMemo(
    () => tallyOf(preview?.rows ?? [], picks),
    [preview, picks],
  );
  const importer = useListImport();
  const sideBySide = useWidthClass() === 'desk' && !!request;

  /** Choices go by the numbers of rows and columns, which mean nothing in another list. */
  function changeSource(change: Partial<Source>): void {
    setSource(last => ({ ...last, ...change }));
    setReading({});
    setPicks({});
    setOvertaken(0);
  }
  function changeReading(next: Reading): void {
    if (next.sheet !== (preview?.sheet ?? undefined)) setPicks({});
    setReading(next);
  }
  const { choose, takesDrops, hovering } = useListFile(chosen =>
    changeSource({ file: chosen }),
  );

  async function importList(): Promise<void> {
    if (!request) return;
    setOvertaken(0);
    const left = await importer
      .run(request, tally.decisions)
      .catch((error: unknown) => {
        // Some or all of it may have been done, with only the reply lost.
        state.refresh();
        throw error;
      });
    setOvertaken(left.length);
    if (left.length > 0) state.refresh();
    else if (hasSites)
      navigation.popTo('Tabs', {
        screen: 'Shipments',
        params: { siteId: ALL_SITES },
      });
    else navigation.goBack();
  }

  return (
    <>
      <Editor
        title={i18n.t('Booking list')}
        width={sideBySide ? 'wide' : 'readable'}
        dirty={
          (!file && pasted !== '') ||
          !!reading.columns ||
          Object.keys(picks).length > 0
        }
        canSave={
          online &&
          state.isCurrent &&
          !!preview?.dateOrder &&
          tally.decisions.length > 0
        }
        saveLabel={saveLabel(state, tally)}
        saveAtBottom
        onSave={importList}
        footer={
          <>
            {importer.remaining > 0 && (
              <Banner
                message={i18n.t(
                  '{count, plural, one {# draft} other {# drafts}} still to update',
                  { count: importer.remaining },
                )}
              />
            )}
            {overtaken > 0 && (
              <Banner
                tone="waiting"
                title={i18n.t(
                  '{count, plural, one {# row} other {# rows}} not imported',
                  { count: overtaken },
                )}
                message={i18n.t(
                  'Their shipments have changed meanwhile. The preview shows what the list would do now.',
                )}
              />
            )}
          </>
        }
      >
        <OutageBanner message={i18n.t('Nothing can be imported meanwhile.')} />
        <View style={sideBySide && styles.panes}>
          <View style={sideBySide && styles.side}>
            <ListSource
              file={file}
              pasted={pasted}
              takesDrops={takesDrops}
              onChoose={choose}
              onRemove={() => changeSource({ file: undefined })}
              onPaste={text => changeSource({ pasted: text })}
            />
            <MasterChoice masterId={masterId} onChoose={setMasterId} />
            {preview && (
              <ListColumns
                preview={preview}
                reading={reading}
                onChange={changeReading}
              />
            )}
          </View>
          <View style={sideBySide && styles.fill}>
            {request && (online || preview) && (
              <Preview
                {...state}
                tally={tally}
                picks={picks}
                dateOrder={reading.dateOrder}
                onPicks={setPicks}
                onDateOrder={dateOrder => setReading({ ...reading, dateOrder })}
              />
            )}
          </View>
        </View>
      </Editor>
      {hovering && <DropCue message={i18n.t('Drop to preview')} />}
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row' },
  side: { width: size.listPane },
  fill: { flex: 1 },
});
