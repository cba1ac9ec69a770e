// The app loads a screen when it is first opened. Jest must translate it then, which can outlast a test's patience.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const FEATURES = join(__dirname, '../../App/app/features');

for (const file of readdirSync(FEATURES, { recursive: true }))
  if (file.endsWith('Screen.tsx')) jest.requireActual(join(FEATURES, file));
