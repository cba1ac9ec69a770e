import type { ReactElement } from 'react';

import type { ReportRun } from '@stowshot/data';

import { GenerateSheet } from './GenerateSheet';

interface UpdateSheetProps {
  report: ReportRun | undefined;
  onClose: () => void;
}

/** Given a report that is out of date, it leads to a current one from the same template. */
export function UpdateSheet({
  report,
  onClose,
}: UpdateSheetProps): ReactElement | null {
  if (!report) return null;
  const template = { id: report.templateId, name: report.templateName };
  return (
    <GenerateSheet template={template} outdated={report} onClose={onClose} />
  );
}
