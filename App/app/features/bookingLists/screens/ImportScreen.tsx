import type { ReactElement } from 'react';

import { countOf } from '@stowshot/data';

import { DropCue } from '@app/components/DropCue';
import { Editor, useDraftState } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { notify } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { TextField } from '@app/components/TextField';
import { useBackend, useOnline } from '@app/data';
import { MasterChoice } from '@app/features/shipments/components/MasterChoice';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import type { ScreenProps } from '@app/navigation/routes';

import { Preview } from '../components/Preview';
import { type ListFile, useListFile } from '../hooks/useListFile';
import { useListPreview } from '../hooks/useListPreview';

export function ImportScreen({
  navigation,
}: ScreenProps<'ImportShipments'>): ReactElement {
  const backend = useBackend();
  const online = useOnline();
  const [pasted, setPasted] = useDraftState('pasted', '');
  const [file, setFile] = useDraftState<ListFile | undefined>(
    'file',
    undefined,
  );
  const [masterId, setMasterId] = useDraftState<string | undefined>(
    'master',
    undefined,
  );
  const { choose, takesDrops, hovering } = useListFile(setFile);
  const csv = file?.bytes ?? pasted;
  const preview = useListPreview(csv);
  const newCount = preview.outcome?.created ?? 0;

  async function importList(): Promise<void> {
    const { created } = await backend.call('importShipments', {
      csv,
      masterId,
    });
    notify(`${countOf(created, 'shipment')} imported`);
    navigation.goBack();
  }

  return (
    <>
      <Editor
        title="Booking list"
        dirty={!file && pasted !== ''}
        canSave={online && newCount > 0}
        saveLabel={
          newCount > 0 ? `Import ${countOf(newCount, 'shipment')}` : 'Import'
        }
        saveAtBottom
        onSave={importList}
      >
        <OutageBanner message="Nothing can be imported meanwhile." />
        <Group>
          {file && (
            <Row
              icon="file-table-outline"
              label={file.name}
              trailing={
                <IconButton
                  icon="close"
                  color="muted"
                  label="Remove the file"
                  onPress={() => setFile(undefined)}
                />
              }
            />
          )}
          <Row
            kind="action"
            icon="folder-open-outline"
            label={file ? 'Choose another file' : 'Choose a CSV file'}
            detail={
              takesDrops && !file ? 'You can also drop it here' : undefined
            }
            onPress={choose}
          />
        </Group>
        {!file && (
          <Group
            form
            footer={
              pasted
                ? undefined
                : 'Each row becomes a draft. A Reference column is needed; Container, Booking and Seal are read too, and other columns are left out. You see a preview first.'
            }
          >
            <TextField
              label="Or paste rows from a spreadsheet"
              hint="Copy the header row along with them"
              mono
              multiline
              numberOfLines={5}
              value={pasted}
              onChangeText={setPasted}
            />
          </Group>
        )}
        <MasterChoice masterId={masterId} onChoose={setMasterId} />
        {online && csv !== '' && <Preview {...preview} />}
      </Editor>
      {hovering && <DropCue message="Drop to preview" />}
    </>
  );
}
