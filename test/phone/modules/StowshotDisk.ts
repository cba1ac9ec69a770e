// The app's own native module. Like it, this rejects if there is nothing at the path.
import { access } from 'node:fs/promises';

export default {
  flush: path => access(path),
  emptyUrlCache: async () => undefined,
};
