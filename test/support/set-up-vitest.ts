import fc from 'fast-check';
import { expect } from 'vitest';

import { sameBytes } from './same-bytes';

// A fixed seed makes a failure repeat. Set PROPERTY_SEED to explore other cases.
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 6346) });

expect.addEqualityTesters([sameBytes]);
