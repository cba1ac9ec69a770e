import type { Role, Words } from '@stowshot/data';

import type { LazyScreen } from '../lazyScreen';
import type { ScreenProps, StackParams, TabParams } from '../routes';

export type ScreenName = Exclude<keyof StackParams, 'Tabs'>;

/**
 * A role stands for members with at least that role. A shared device is `locked`, or has a `worker`. The rest are on
 * other devices: a guest is signed out, a newcomer has no organisation, and an account holder has one.
 */
export type Audience =
  | Role
  | 'locked'
  | 'worker'
  | 'anyone'
  | 'guest'
  | 'newcomer'
  | 'accountHolder';

interface ScreenEntry<Name extends ScreenName> {
  path: string;
  title: Words;
  audience: Audience;
  /** Where Back leads when the screen was opened by its address. */
  parent?: ScreenName | keyof TabParams;
  component: LazyScreen<ScreenProps<Name>>;
}

export type ScreenTable = { [Name in ScreenName]: ScreenEntry<Name> };
