import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { SplitView } from '@app/components/SplitView';
import { useWidthClass } from '@app/hooks/useWidthClass';

import { ReportsPane } from '../components/ReportsPane';

export function ReportsScreen(): ReactElement {
  if (useWidthClass() !== 'desk') return <ReportsPane />;
  return (
    <SplitView list={<ReportsPane />}>
      <EmptyState
        icon="file-document-outline"
        tone="muted"
        title="No report open"
        message="A report opens here, ready to read and download."
      />
    </SplitView>
  );
}
