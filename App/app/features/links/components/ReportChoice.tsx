import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { i18n, type ReportTemplate } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Text } from '@app/components/Text';
import { useTemplates } from '@app/data';

interface ReportChoiceProps {
  template: ReportTemplate | undefined;
  onChoose: (templateId: string | null) => void;
}

/** Which report a new link offers. A team without templates is not asked. */
export function ReportChoice({
  template,
  onChoose,
}: ReportChoiceProps): ReactElement | null {
  const templates = useTemplates();
  const [open, setOpen] = useState(false);
  if (templates.length === 0) return null;
  const noReport = { value: null, label: i18n.t('No report') };
  const label = template?.name ?? noReport.label;

  return (
    <View>
      <Text variant="callout" strong>
        {i18n.t({ id: 'Report [noun]', message: 'Report' })}
      </Text>
      <ChipGroup label={i18n.t({ id: 'Report [noun]', message: 'Report' })}>
        <Chip
          icon="file-document-outline"
          trailingIcon="chevron-down"
          label={label}
          accessibilityLabel={i18n.t('Report: {templateName}', {
            templateName: label,
          })}
          onPress={() => setOpen(true)}
        />
      </ChipGroup>
      <ChoiceSheet
        visible={open}
        title={i18n.t("The link's report")}
        choices={[
          ...templates.map(({ id, name }) => ({ value: id, label: name })),
          noReport,
        ]}
        value={template?.id ?? null}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}
