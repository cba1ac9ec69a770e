import { App } from '@app/App';
import { createHttpBackend } from '@app/data/http/createHttpBackend';

import { createBrowserDevice } from './createBrowserDevice';
import { InsecureNotice } from './page/InsecureNotice';
import { renderPage } from './page/renderPage';

renderPage(
  isSecureContext ? (
    <App device={createBrowserDevice()} createBackend={createHttpBackend} />
  ) : (
    <InsecureNotice />
  ),
);
