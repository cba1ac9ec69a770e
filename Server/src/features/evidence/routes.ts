import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { exportEvidence } from './service';

export function evidenceRoutes({
  files,
}: Services): Handlers<'exportEvidence'> {
  return { exportEvidence: context => exportEvidence(context, files) };
}
