import type { Role } from '@stowshot/data';

export interface Account {
  email: string;
  password: string;
  displayName: string;
}
export type Team = Record<Role, Account>;

export const DEMO_ORGANISATION = 'Demo Freight';

/** A test login. No mail can reach a `.test` domain. */
export function accountOf(title: string, domain = 'demo.test'): Account {
  return {
    email: `${title.toLowerCase()}@${domain}`,
    password: 'stowshot-demo',
    displayName: `Demo ${title}`,
  };
}

export function teamAt(domain?: string): Team {
  return {
    admin: accountOf('Admin', domain),
    operator: accountOf('Operator', domain),
    viewer: accountOf('Viewer', domain),
  };
}
