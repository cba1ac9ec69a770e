import { existsSync } from 'node:fs';
import path from 'node:path';

/** A path in this checkout. An absolute one is left as it is. */
export function inCheckout(...parts: string[]): string {
  return path.resolve(import.meta.dirname, '../..', ...parts);
}

if (existsSync(inCheckout('.env'))) process.loadEnvFile(inCheckout('.env'));

/** A setting from the environment, or else from the checkout's .env file. An empty one counts as absent. */
export function setting(name: string): string | undefined {
  return process.env[name] || undefined;
}
