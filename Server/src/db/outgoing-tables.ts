import type { Generated } from 'kysely';

import type {
  MailOutcome,
  ReportRun,
  Webhook,
  WebhookDelivery,
} from '@stowshot/data';

import type { Instant, Owned } from './columns';

/** The tables of what an organisation sends out about its shipments. */
export interface OutgoingTables {
  links: Owned &
    MailOutcome & {
      shipmentId: string;
      selector: string;
      email: string | null;
      createdBy: string;
      createdAt: Generated<Instant>;
      expiresAt: Instant;
      revokedAt: Instant | null;
      viewCount: Generated<number>;
      lastViewedAt: Instant | null;
      message: string | null;
      /** A copy. Null for no report. */
      template: object | null;
      /** The link has no template yet, and will take that of its shipment's next report. */
      awaitsTemplate: Generated<boolean>;
      /** Mail on Submit made it. */
      automatic: Generated<boolean>;
      /**
       * The customer's contact for whom Mail on Submit made it, so that they get no second link. Null again once
       * Stowshot itself revokes it.
       */
      contact: string | null;
      /** Its shipment's customer when it was made. It names no other, since its sender did not mean to show that one. */
      customerId: string | null;
      /** A person has asked for its mail to be sent again. */
      resent: Generated<boolean>;
    };
  exceptionMails: MailOutcome & {
    orgId: Generated<string>;
    shipmentId: string;
    memberId: string;
  };
  linkPdfs: Owned &
    Pick<
      ReportRun,
      | 'shipmentId'
      | 'generatedAt'
      | 'pdfPath'
      | 'fileName'
      | 'pageCount'
      | 'sizeBytes'
    > & { layout: string; version: string };
  webhooks: Owned &
    Pick<Webhook, 'url' | 'events'> & {
      /** Not the secret: see webhooks/secrets.ts. */
      secretSeed: Generated<string>;
      createdAt: Generated<Instant>;
    };
  webhookDeliveries: Owned &
    Omit<WebhookDelivery, 'createdAt' | 'status' | 'tries'> & {
      /** The very text that every try sends. */
      body: string;
      createdAt: Generated<Instant>;
      /** When it was made, or last sent again. Its days of tries count from here. */
      queuedAt: Generated<Instant>;
      status: Generated<WebhookDelivery['status']>;
      tries: Generated<number>;
      /** Null while it waits. */
      expiresAt: Instant | null;
    };
  /** The exceptions that webhooks have told of, each by the hash of its key. */
  announcedExceptions: {
    orgId: Generated<string>;
    shipmentId: string;
    hash: string;
  };
}
