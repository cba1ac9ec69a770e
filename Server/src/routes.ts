import { accountRoutes } from './features/accounts/routes';
import type { Tokens } from './features/accounts/tokens';
import { apiKeyRoutes } from './features/api-keys/routes';
import { bookingListRoutes } from './features/booking-lists/routes';
import type { Feed } from './features/changes/feed';
import { changeRoutes } from './features/changes/routes';
import { directoryRoutes } from './features/directory/routes';
import { evidenceRoutes } from './features/evidence/routes';
import { healthRoutes } from './features/health/routes';
import { jobRoutes } from './features/job-numbers/routes';
import { keepingRoutes } from './features/keeping/routes';
import { linkRoutes } from './features/links/routes';
import { sharedRoutes } from './features/links/shared-routes';
import { logoRoutes } from './features/logos/routes';
import { masterRoutes } from './features/masters/routes';
import { stepRoutes } from './features/masters/step-routes';
import { organisationRoutes } from './features/organisations/routes';
import { photoRoutes } from './features/photos/routes';
import { readingRoutes } from './features/reading/routes';
import { reportRoutes } from './features/reports/routes';
import { sharedDeviceRoutes } from './features/shared-devices/routes';
import { historyRoutes } from './features/shipments/history-routes';
import { shipmentRoutes } from './features/shipments/routes';
import { templateRoutes } from './features/templates/routes';
import { invitationRoutes } from './features/users/invitation-routes';
import { userRoutes } from './features/users/routes';
import { webhookRoutes } from './features/webhooks/routes';
import type { Handlers } from './http/handler';
import type { Services } from './services';

/** A handler for every entry of the endpoint table. Leave one out and this does not compile. */
export function createHandlers(
  services: Services,
  tokens: Tokens,
  feed: Feed,
): Handlers {
  return {
    ...healthRoutes(services, feed.isLive),
    ...accountRoutes(services, tokens),
    ...organisationRoutes,
    ...logoRoutes,
    ...directoryRoutes,
    ...userRoutes,
    ...invitationRoutes(services),
    ...sharedDeviceRoutes(services, tokens),
    ...apiKeyRoutes,
    ...masterRoutes,
    ...stepRoutes,
    ...shipmentRoutes,
    ...bookingListRoutes,
    ...jobRoutes(services),
    ...photoRoutes(services),
    ...historyRoutes,
    ...keepingRoutes,
    ...evidenceRoutes(services),
    ...readingRoutes(services),
    ...templateRoutes,
    ...reportRoutes(services),
    ...linkRoutes(services),
    ...sharedRoutes(services, tokens),
    ...webhookRoutes(services),
    ...changeRoutes(feed),
  };
}
