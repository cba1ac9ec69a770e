import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { IconButton } from '@app/components/IconButton';
import { Row } from '@app/components/Row';
import { TextField } from '@app/components/TextField';

import type { ListFile } from '../hooks/useListFile';

interface ListSourceProps {
  file: ListFile | undefined;
  pasted: string;
  takesDrops: boolean;
  onChoose: () => void;
  onRemove: () => void;
  onPaste: (text: string) => void;
}

/** Where the list comes from: a file, or pasted rows. */
export function ListSource({
  file,
  pasted,
  takesDrops,
  onChoose,
  onRemove,
  onPaste,
}: ListSourceProps): ReactElement {
  if (file) {
    return (
      <Group>
        <Row
          icon="file-table-outline"
          label={file.name}
          trailing={
            <IconButton
              icon="close"
              color="muted"
              label={i18n.t('Remove the file')}
              onPress={onRemove}
            />
          }
        />
        <Row
          kind="action"
          icon="folder-open-outline"
          label={i18n.t('Choose another file')}
          onPress={onChoose}
        />
      </Group>
    );
  }
  return (
    <>
      <Group>
        <Row
          kind="action"
          icon="folder-open-outline"
          label={i18n.t('Choose a workbook or CSV file')}
          detail={takesDrops ? i18n.t('You can also drop it here') : undefined}
          onPress={onChoose}
        />
      </Group>
      <Group
        form
        footer={
          pasted
            ? undefined
            : i18n.t(
                'Each row becomes a draft, and a corrected list updates its drafts. You see a preview first, where you can choose the columns and the rows.',
              )
        }
      >
        <TextField
          label={i18n.t('Or paste rows from a spreadsheet')}
          hint={i18n.t('Copy the header row along with them')}
          mono
          multiline
          numberOfLines={5}
          value={pasted}
          onChangeText={onPaste}
        />
      </Group>
    </>
  );
}
