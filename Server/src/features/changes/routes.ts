import type { Handlers } from '../../http/handler';
import { listChanges } from './service';

export const changeRoutes: Handlers<'listChanges'> = { listChanges };
