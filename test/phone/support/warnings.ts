import { format } from 'node:util';

// Before its first notice, react-native-notifier draws an empty one of its own, and no setting replaces that.
const UNAVOIDABLE = /^SafeAreaView has been deprecated/;

const warnings = [];
const allowed = [];

export function collectWarnings() {
  console.warn = console.error = (...words) => warnings.push(format(...words));
}

/** Any other warning fails the test. */
export function allowWarning(pattern) {
  allowed.push(pattern);
}

export function takeUnexpectedWarnings() {
  const patterns = [UNAVOIDABLE, ...allowed.splice(0)];
  return warnings
    .splice(0)
    .filter(text => !patterns.some(pattern => pattern.test(text)));
}
