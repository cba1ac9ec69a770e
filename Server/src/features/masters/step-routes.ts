import type { Handlers } from '../../http/handler';
import { requireSnapshot } from './snapshot-queries';
import {
  archiveStep,
  createStep,
  listSteps,
  orderSteps,
  updateStep,
} from './steps';

export const stepRoutes: Handlers<
  | 'listSteps'
  | 'createStep'
  | 'orderSteps'
  | 'updateStep'
  | 'deleteStep'
  | 'getStepSnapshot'
> = {
  async listSteps({ db, input }) {
    return { items: await listSteps(db, input), nextCursor: null };
  },
  createStep: ({ db, input }) => createStep(db, input),
  async orderSteps({ db, input }) {
    return { items: await orderSteps(db, input.stepIds), nextCursor: null };
  },
  updateStep,
  deleteStep: ({ db, input }) => archiveStep(db, input.id),
  getStepSnapshot: ({ db, input }) => requireSnapshot(db, input.id),
};
