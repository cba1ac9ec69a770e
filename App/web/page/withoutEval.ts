import * as z from 'zod';

// Or zod tries `eval`, which the server's policy forbids, and Firefox logs an error on every load.
z.config({ jitless: true });
