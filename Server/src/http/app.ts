import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Logger, SerializedRequest, SerializedResponse } from 'pino';
import { pinoHttp } from 'pino-http';

import { ProblemError } from '@stowshot/data';

import { serialiseError } from '../logger';
import type { Services } from '../services';
import { sendProblem } from './problems';

function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: (_request, { statusCode }) =>
      statusCode >= 500 ? 'error' : 'info',
    // Headers hold tokens, and the query of a mailed link holds its code.
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({
        method,
        path: url.split('?')[0],
      }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      err: serialiseError,
    },
  });
}

const noSuchRoute: RequestHandler = () => {
  throw new ProblemError('not_found', { detail: 'There is no such address' });
};

export function createApp(
  { settings, logger }: Services,
  api: RequestHandler,
  website: RequestHandler = noSuchRoute,
): Express {
  // Browsers ignore these headers, and complain of them, on a plain connection.
  const secure = settings.PUBLIC_URL.startsWith('https:');

  const app = express();
  app.set('trust proxy', settings.TRUST_PROXY);
  app.set('etag', false);
  app.use(logRequests(logger));
  app.use(
    helmet({
      // The website brings the policy that fits it.
      contentSecurityPolicy: false,
      crossOriginOpenerPolicy: secure,
      originAgentCluster: secure,
      strictTransportSecurity: secure && { includeSubDomains: false },
    }),
  );
  app.use(compression());
  app.use('/api', cookieParser(), api, noSuchRoute);
  app.use(website, noSuchRoute);
  app.use(sendProblem);
  return app;
}
