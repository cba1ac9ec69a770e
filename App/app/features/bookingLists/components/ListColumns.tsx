import { type ReactElement, useState } from 'react';

import { columnLetters, type ListPreview } from '@stowshot/data';

import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useWidthClass } from '@app/hooks/useWidthClass';

import type { ListRequest } from '../hooks/useListPreview';
import { useListWords } from '../hooks/useListWords';
import { FieldSheet } from './FieldSheet';

/** What a person has chosen. The server remembers or guesses the rest. */
export type Reading = Pick<
  ListRequest,
  'sheet' | 'headerRow' | 'columns' | 'dateOrder'
>;

interface ListColumnsProps {
  preview: ListPreview;
  reading: Reading;
  onChange: (reading: Reading) => void;
}

/** Shows which sheet, header and columns were read, and lets each be chosen by hand. */
export function ListColumns({
  preview,
  reading,
  onChange,
}: ListColumnsProps): ReactElement {
  const { labelOf } = useListWords();
  const {
    sheet = preview.sheet ?? undefined,
    headerRow = preview.headerRow,
    columns: fields = preview.columns.map(({ field }) => field),
  } = reading;
  const columns = preview.columns.flatMap(({ heading, sample }, at) =>
    heading || sample
      ? {
          at,
          name: heading || `Column ${columnLetters(at)}`,
          sample,
          field: fields[at] ?? '',
        }
      : [],
  );
  const unread = columns.filter(({ field }) => !field).map(({ name }) => name);
  const isDesk = useWidthClass() === 'desk';
  const [startsOpen] = useState(unread.length >= columns.length / 2);
  const [expanded = isDesk || startsOpen, setExpanded] = useState<boolean>();
  const [choosing, setChoosing] = useState<'sheet' | 'header' | number>();
  const close = (): void => setChoosing(undefined);
  const chosenColumn = columns.find(({ at }) => at === choosing);

  /** The column that had this field gives it up. */
  function chooseField(place: number, field: string): void {
    const next = fields.map(each => (each === field ? '' : each));
    next[place] = field;
    onChange({ ...reading, sheet, headerRow, columns: next });
  }

  return (
    <>
      <Group
        footer={
          expanded
            ? 'What you choose is remembered for lists with these headings.'
            : undefined
        }
      >
        {preview.sheets.length > 1 && (
          <Row
            label="Sheet"
            value={sheet}
            onPress={() => setChoosing('sheet')}
          />
        )}
        <Row
          label="Columns"
          value={`${columns.length - unread.length} of ${columns.length} read`}
          detail={
            !expanded && unread.length > 0
              ? `Left out: ${unread.join(', ')}`
              : undefined
          }
          expanded={expanded}
          onPress={() => setExpanded(!expanded)}
        />
        {expanded &&
          columns.map(({ at, name, sample, field }) => (
            <Row
              key={at}
              label={name}
              detail={sample}
              value={field ? labelOf(field) : 'Left out'}
              onPress={() => setChoosing(at)}
            />
          ))}
        {expanded && (
          <Row
            label="Header"
            value={headerRow ? `Row ${headerRow}` : 'None'}
            onPress={() => setChoosing('header')}
          />
        )}
      </Group>
      <ChoiceSheet
        visible={choosing === 'sheet'}
        title="Sheet"
        choices={preview.sheets.map(name => ({ value: name, label: name }))}
        value={sheet}
        onChoose={name => onChange({ sheet: name })}
        onClose={close}
      />
      <ChoiceSheet
        visible={choosing === 'header'}
        title="Which row names the columns?"
        choices={[
          { value: 0, label: 'None' },
          ...preview.topRows.map(({ row, text }) => ({
            value: row,
            label: `Row ${row}`,
            detail: text,
          })),
        ]}
        value={headerRow}
        onChoose={row => onChange({ sheet, headerRow: row })}
        onClose={close}
      />
      {chosenColumn && (
        <FieldSheet
          title={chosenColumn.name}
          value={chosenColumn.field}
          onChoose={field => chooseField(chosenColumn.at, field)}
          onClose={close}
        />
      )}
    </>
  );
}
