import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ReportTemplate } from '@stowshot/data';

import { Chip, ChipGroup } from '@app/components/Chip';
import { ChoiceSheet } from '@app/components/ChoiceSheet';
import { Text } from '@app/components/Text';
import { useTemplates } from '@app/data';

const NO_REPORT = { value: null, label: 'No report' };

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
  const label = template?.name ?? NO_REPORT.label;

  return (
    <View>
      <Text variant="callout" strong>
        Report
      </Text>
      <ChipGroup label="Report">
        <Chip
          icon="file-document-outline"
          trailingIcon="chevron-down"
          label={label}
          accessibilityLabel={`Report: ${label}`}
          onPress={() => setOpen(true)}
        />
      </ChipGroup>
      <ChoiceSheet
        visible={open}
        title="The link's report"
        choices={[
          ...templates.map(({ id, name }) => ({ value: id, label: name })),
          NO_REPORT,
        ]}
        value={template?.id ?? null}
        onChoose={onChoose}
        onClose={() => setOpen(false)}
      />
    </View>
  );
}
