/** With more room for new objects, Node collects garbage less often. */
export const ROOMY_HEAP = '--max-semi-space-size=32';
