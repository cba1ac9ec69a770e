import { type ReactElement, useState } from 'react';

import {
  columnLetters,
  i18n,
  joinWithCommas,
  type ListPreview,
} from '@stowshot/data';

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
          name:
            heading ||
            i18n.t('Column {letters}', { letters: columnLetters(at) }),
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
            ? i18n.t(
                'What you choose is remembered for lists with these headings.',
              )
            : undefined
        }
      >
        {preview.sheets.length > 1 && (
          <Row
            label={i18n.t({ id: 'Sheet [of a workbook]', message: 'Sheet' })}
            value={sheet}
            onPress={() => setChoosing('sheet')}
          />
        )}
        <Row
          label={i18n.t('Columns')}
          value={i18n.t(
            {
              id: '{read} of {count} read [columns]',
              message: '{read} of {count} read',
            },
            { read: columns.length - unread.length, count: columns.length },
          )}
          detail={
            !expanded && unread.length > 0
              ? i18n.t('Left out: {columns}', {
                  columns: joinWithCommas(unread),
                })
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
              value={
                field
                  ? labelOf(field)
                  : i18n.t({ id: 'Left out [a column]', message: 'Left out' })
              }
              onPress={() => setChoosing(at)}
            />
          ))}
        {expanded && (
          <Row
            label={i18n.t({
              id: 'Header [the row that names the columns]',
              message: 'Header',
            })}
            value={
              headerRow
                ? i18n.t('Row {row}', { row: headerRow })
                : i18n.t({ id: 'None [no row]', message: 'None' })
            }
            onPress={() => setChoosing('header')}
          />
        )}
      </Group>
      <ChoiceSheet
        visible={choosing === 'sheet'}
        title={i18n.t({ id: 'Sheet [of a workbook]', message: 'Sheet' })}
        choices={preview.sheets.map(name => ({ value: name, label: name }))}
        value={sheet}
        onChoose={name => onChange({ sheet: name })}
        onClose={close}
      />
      <ChoiceSheet
        visible={choosing === 'header'}
        title={i18n.t('Which row names the columns?')}
        choices={[
          { value: 0, label: i18n.t({ id: 'None [no row]', message: 'None' }) },
          ...preview.topRows.map(({ row, text }) => ({
            value: row,
            label: i18n.t('Row {row}', { row }),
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
