import { accountRoutes } from './features/accounts/routes';
import type { Tokens } from './features/accounts/tokens';
import { changeRoutes } from './features/changes/routes';
import { healthRoutes } from './features/health/routes';
import { invitationRoutes } from './features/invitations/routes';
import { organisationRoutes } from './features/organisations/routes';
import { photoRoutes } from './features/photos/routes';
import { readingRoutes } from './features/reading/routes';
import { reportRoutes } from './features/reports/routes';
import { shipmentRoutes } from './features/shipments/routes';
import { stepRoutes } from './features/steps/routes';
import { tagRoutes } from './features/tags/routes';
import { templateRoutes } from './features/templates/routes';
import { userRoutes } from './features/users/routes';
import type { Handlers } from './http/handler';
import type { Services } from './services';
import { masterRoutes } from './features/masters/routes';

/** A handler for every entry of the endpoint table. Leave one out and this does not compile. */
export function createHandlers(
  services: Services,
  tokens: Tokens,
  feedEpoch: string,
): Handlers {
  return {
    ...healthRoutes(services),
    ...accountRoutes(services, tokens),
    ...organisationRoutes,
    ...userRoutes,
    ...invitationRoutes(services),
    ...masterRoutes,
    ...stepRoutes,
    ...shipmentRoutes,
    ...photoRoutes(services),
    ...tagRoutes,
    ...readingRoutes(services),
    ...templateRoutes,
    ...reportRoutes(services),
    ...changeRoutes(feedEpoch),
  };
}
