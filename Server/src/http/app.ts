import compression from 'compression';
import cookieParser from 'cookie-parser';
import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';
import type {
  Level,
  Logger,
  SerializedRequest,
  SerializedResponse,
} from 'pino';
import { pinoHttp } from 'pino-http';

import { i18n, ProblemError } from '@stowshot/data';

import { takePass } from '../features/links/own-look';
import { serialiseError } from '../logger';
import type { Services } from '../services';
import { speakCallersLanguage } from './language';
import { sendProblem } from './problems';

// A share link's token, and the code of a mailed link whose "?" a mail program has escaped.
const SECRET_IN_PATH = /(?<=\/shared\/+|code(?:=|%3D))[^/]+/gi;

// Nothing that the API serves may run or be framed, whatever a user has put in a file.
const apiPolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
});

function logLevelOf(request: Request, { statusCode }: Response): Level {
  if (statusCode >= 500) return 'error';
  // Every device in use has a request held by the change feed, all day long.
  const wasHeld =
    request.originalUrl.startsWith('/api/changes?') &&
    Number(request.query.wait) > 0;
  return wasHeld && statusCode === 200 ? 'debug' : 'info';
}

function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    customLogLevel: logLevelOf,
    // Headers hold tokens, and the query of a mailed link holds its code.
    serializers: {
      req: ({ method, url }: SerializedRequest) => ({
        method,
        path: url.split('?')[0]?.replace(SECRET_IN_PATH, '***'),
      }),
      res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
      err: serialiseError,
    },
  });
}

const forbidIndexing: RequestHandler = (_request, response, next) => {
  response.set('X-Robots-Tag', 'noindex, nofollow, noarchive');
  next();
};

const noSuchRoute: RequestHandler = () => {
  throw new ProblemError('not_found', {
    detail: i18n.t('There is no such address'),
  });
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
      // The API and the website each bring the policy that fits them.
      contentSecurityPolicy: false,
      crossOriginOpenerPolicy: secure,
      originAgentCluster: secure,
      strictTransportSecurity: secure && { includeSubDomains: false },
      xFrameOptions: { action: 'deny' },
    }),
  );
  app.use(
    compression({
      threshold: '2kb',
      // An upload's receipt would not be worth the work.
      filter: (request, response) =>
        !request.is('multipart') && compression.filter(request, response),
    }),
  );
  app.use(['/shared', '/api/shared'], forbidIndexing);
  app.get('/shared/:token', takePass(settings));
  app.use('/api', speakCallersLanguage);
  app.use('/api', apiPolicy, cookieParser(), api, noSuchRoute);
  app.use(website, noSuchRoute);
  app.use(sendProblem);
  return app;
}
