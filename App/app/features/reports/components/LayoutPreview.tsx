import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import {
  type CellRow,
  cellRows,
  columnsOfStep,
  i18n,
  joinWithCommas,
  NUMBER_LABELS,
  type ReportColumn,
  reportColumns,
  reportTitle,
  type Step,
  type TemplateFields,
  titledLabel,
} from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Icon } from '@app/components/Icon';
import { Mark } from '@app/components/Mark';
import { Text } from '@app/components/Text';
import { useAllSteps, useMasterSteps, useOrganisation } from '@app/data';
import { Logo } from '@app/features/settings/components/Logo';
import { lightTheme, makeStyles, size, space } from '@app/theme';

type Layout = Omit<TemplateFields, 'name'>;

const SKETCHED_ANSWERS = 6;

function Cells({
  labels,
  section,
}: {
  labels: string[];
  section?: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.cells, section && styles.section]}>
      {labels.map((label, index) => (
        <View key={index} style={styles.cell}>
          {label !== '' && (
            <Text
              variant="miniature"
              color={section ? 'accent' : 'muted'}
              strong={section}
              numberOfLines={2}
              allowFontScaling={false}
            >
              {label}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

function PhotoCard({ rows }: { rows: CellRow[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.table, styles.fill]}>
      <View style={styles.photo}>
        <Icon name="image-outline" color="border" />
      </View>
      <Cells
        labels={[
          i18n.t({
            id: 'Name, time [who took a photo, and when]',
            message: 'Name, time',
          }),
        ]}
      />
      {rows.map(({ header, columns }, index) => (
        <Fragment key={index}>
          {header !== null && <Cells section labels={[header]} />}
          <Cells labels={columns.map(column => column.label)} />
        </Fragment>
      ))}
    </View>
  );
}

/** The first answers of the first master, as a checklist lists them. */
function Answers({ tags }: { tags: ReportColumn[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <Cells
        section
        labels={[
          i18n.t({ id: 'Step [of a job]', message: 'Step' }),
          i18n.t({ id: 'Tag [noun]', message: 'Tag' }),
          i18n.t({
            id: 'Answer, photo [column headings]',
            message: 'Answer, photo',
          }),
        ]}
      />
      {tags.slice(0, SKETCHED_ANSWERS).map(({ step, item }, index) => (
        <Cells
          key={item.id}
          labels={[
            tags[index - 1]?.step === step ? '' : step.name,
            titledLabel(step, item),
            '',
          ]}
        />
      ))}
    </View>
  );
}

/** In a checklist, a photo has only the tags of its own step. */
function ownRows(tags: ReportColumn[], step: Step | undefined): CellRow[] {
  return tags
    .filter(tag => tag.step === step)
    .slice(0, SKETCHED_ANSWERS)
    .map(tag => ({ header: null, columns: [tag] }));
}

/** For a screen reader. A checklist has null for its columns. */
function describeSketch(
  title: string,
  count: number,
  columns: ReportColumn[] | null,
): string {
  if (!columns)
    return i18n.t(
      '{title}: {count, plural, one {# photo} other {# photos}} per row, with every tag',
      { title, count },
    );
  if (columns.length === 0)
    return i18n.t(
      '{title}: {count, plural, one {# photo} other {# photos}} per row, with no columns',
      { title, count },
    );
  return i18n.t(
    '{title}: {count, plural, one {# photo} other {# photos}} per row, with {columnNames}',
    {
      title,
      count,
      columnNames: joinWithCommas(columns.map(({ label }) => label)),
    },
  );
}

function PageTop({
  header,
  layout,
  columns: itemIds,
  photosPerRow,
}: Layout): ReactElement {
  const styles = useStyles();
  const organisation = useOrganisation();
  const steps = useMasterSteps();
  const [firstStep] = steps;
  const isChecklist = layout === 'checklist';
  const tags = steps.flatMap(columnsOfStep).filter(tag => !tag.archived);
  const columns = reportColumns(itemIds, useAllSteps());
  const title = reportTitle(header);

  const rows = isChecklist
    ? ownRows(tags, firstStep)
    : cellRows(columns, photosPerRow);

  return (
    <View
      accessible
      role="img"
      aria-label={describeSketch(
        title,
        photosPerRow,
        isChecklist ? null : columns,
      )}
      style={styles.page}
    >
      <View style={[styles.row, styles.masthead]}>
        <Text
          variant="tiny"
          color="accent"
          numberOfLines={1}
          style={styles.fill}
        >
          {organisation?.name}
        </Text>
        {organisation?.logoId ? (
          <Logo logoId={organisation.logoId} height={size.icon} />
        ) : (
          <Mark size={size.iconSmall} />
        )}
      </View>
      <Text variant="heading" numberOfLines={3}>
        {title}
      </Text>
      <View style={styles.table}>
        <Cells labels={[i18n.t('Reference')]} />
        <Cells labels={Object.values(NUMBER_LABELS).map(label => label())} />
      </View>
      <View style={styles.table}>
        <Cells section labels={[i18n.t('Verdict and exceptions')]} />
      </View>
      {isChecklist && <Answers tags={tags} />}
      <Text variant="tiny" numberOfLines={1} style={styles.step}>
        {firstStep?.name}
      </Text>
      <View style={styles.row}>
        {Array.from({ length: photosPerRow }, (_, index) => (
          <PhotoCard key={index} rows={rows} />
        ))}
      </View>
    </View>
  );
}

/** A sketch of a report's first page. Paper is white in the dark theme too. */
export function LayoutPreview(layout: Layout): ReactElement {
  return (
    <Group
      label={i18n.t({ id: 'Preview [noun]', message: 'Preview' })}
      footer={
        layout.layout === 'checklist'
          ? i18n.t(
              'Page one lists every answer once. Each photo then has only its own values.',
            )
          : i18n.t(
              'Every photo gets these cells. Where it has no value, the cell stays blank.',
            )
      }
    >
      <ThemeProvider theme={lightTheme}>
        <PageTop {...layout} />
      </ThemeProvider>
    </Group>
  );
}

const useStyles = makeStyles(({ colors }) => {
  // A table draws its top and left edges and each cell the other two, so that no line is doubled.
  const cellEdges = {
    borderRightWidth: size.border,
    borderBottomWidth: size.border,
    borderColor: colors.separator,
  };
  return {
    page: { padding: space.lg, gap: space.sm, backgroundColor: colors.card },
    row: { flexDirection: 'row', gap: space.sm },
    masthead: { alignItems: 'center' },
    fill: { flex: 1 },
    step: {
      marginTop: space.xs,
      borderBottomWidth: size.border,
      borderColor: colors.accent,
    },
    table: {
      borderTopWidth: size.border,
      borderLeftWidth: size.border,
      borderColor: colors.separator,
    },
    photo: {
      ...cellEdges,
      aspectRatio: 4 / 3,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.field,
    },
    cells: { flexDirection: 'row' },
    section: { backgroundColor: colors.accentSoft },
    cell: {
      ...cellEdges,
      flex: 1,
      paddingHorizontal: space.xs,
      paddingVertical: space.xxs,
    },
  };
});
