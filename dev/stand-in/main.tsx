import { App } from '@app/App';
import type { Device } from '@app/device';

import { createBrowserDevice } from '../../App/web/createBrowserDevice';
import { renderPage } from '../../App/web/page/renderPage';
import { createStandIn } from './backend';
import { createFakeRecognition } from './recognition';
import { Switches } from './Switches';

const standIn = createStandIn(image => createImageBitmap(image));
const device: Device = {
  ...createBrowserDevice(),
  recognition: createFakeRecognition(),
};

renderPage(
  <>
    <App device={device} createBackend={standIn.createBackend} />
    <Switches queue={standIn.queue} />
  </>,
);
