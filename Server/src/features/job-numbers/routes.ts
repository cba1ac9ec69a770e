import type { Handlers } from '../../http/handler';
import type { Services } from '../../services';
import { putJob } from './put-job';

export function jobRoutes({ settings }: Services): Handlers<'putJob'> {
  return { putJob: call => putJob(call, settings) };
}
