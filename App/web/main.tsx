import './page/withoutEval';

import { App } from '@app/App';
import { createHttpBackend } from '@app/data/http/createHttpBackend';

import { createBrowserDevice } from './createBrowserDevice';
import { InsecureNotice } from './page/InsecureNotice';
import { renderPage } from './page/renderPage';
import { createNewVersionOffer } from './versions/createNewVersionOffer';

renderPage(
  isSecureContext ? (
    <App
      device={{
        ...createBrowserDevice(),
        NewVersionOffer: createNewVersionOffer(),
      }}
      createBackend={createHttpBackend}
    />
  ) : (
    <InsecureNotice />
  ),
);
