import { useEffect, useState } from 'react';

import type { ReportRun } from '@stowshot/data';

import { useBackend } from '@app/data';
import { type LocalDocument, useDevice } from '@app/device';

interface ReportFile {
  /** Present once all of it is on this device. */
  document?: LocalDocument;
  progress?: number;
  failed?: boolean;
}

/** Downloads a report's PDF and keeps it for as long as the screen lasts. */
export function useReportFile(report: ReportRun | undefined): ReportFile {
  const { documents } = useDevice();
  const backend = useBackend();
  const [file, setFile] = useState<ReportFile>({});
  const { pdfUrl, fileName } = report ?? {};

  useEffect(() => {
    if (!pdfUrl || !fileName) return;
    let wanted = true;
    const show = (next: ReportFile): void => {
      if (wanted) setFile(next);
    };
    const downloading = documents
      .download(backend.locateFile(pdfUrl), fileName, progress =>
        show({ progress }),
      )
      .catch(() => undefined);
    void downloading.then(document => show({ document, failed: !document }));
    return () => {
      wanted = false;
      setFile({});
      void downloading.then(
        document => document && documents.release(document),
      );
    };
  }, [documents, backend, pdfUrl, fileName]);

  return file;
}
