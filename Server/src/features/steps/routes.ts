import type { Handlers } from '../../http/handler';
import { allSteps, requireSnapshot } from './queries';
import { archiveStep, createStep, orderSteps, updateStep } from './service';

export const stepRoutes: Handlers<
  | 'listSteps'
  | 'createStep'
  | 'orderSteps'
  | 'updateStep'
  | 'deleteStep'
  | 'getStepSnapshot'
> = {
  async listSteps({ db, input }) {
    const steps = await allSteps(db);
    const items = input.include ? steps : steps.filter(step => !step.archived);
    return { items, nextCursor: null };
  },
  createStep: ({ db, input }) => createStep(db, input),
  async orderSteps({ db, input }) {
    return { items: await orderSteps(db, input.stepIds), nextCursor: null };
  },
  updateStep: ({ db, input }) => updateStep(db, input),
  deleteStep: ({ db, input }) => archiveStep(db, input.id),
  getStepSnapshot: ({ db, input }) => requireSnapshot(db, input.id),
};
