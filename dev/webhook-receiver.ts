// The receiver of docs/integrating.md. It prints each delivery whose signature holds.
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { Webhook } from 'standardwebhooks';

import { setting } from './environment/checkout';
import { exitOnError, SetupError } from './environment/setup-error';

const webhook = new Webhook(
  setting('WEBHOOK_SECRET') ??
    exitOnError(
      new SetupError(
        'WEBHOOK_SECRET is missing.',
        "Set it to the webhook's secret, which starts with whsec_.",
      ),
    ),
);

createServer((request, response) => {
  const headers = request.headers as Record<string, string>;
  // The signature covers the body as it was sent, so nothing may parse it first.
  text(request)
    .then(body => {
      const delivery = webhook.verify(body, headers);
      console.log(JSON.stringify(delivery));
      response.writeHead(204).end();
    })
    .catch((error: Error) => {
      console.error(`Refused a delivery: ${error.message}`);
      response.writeHead(401).end();
    });
}).listen(4000, '127.0.0.1');
