import type {
  CallName,
  Endpoints,
  ImageFile,
  ParsedInput,
  Reply,
  Role,
  User,
} from '@stowshot/data';

import type { Records, World } from './world';

export interface MemberContext extends Records {
  world: World;
  me: User;
  /** The admin who sends this for `me`. */
  sentBy: string | null;
}

interface ContextByAccess extends Record<Role | 'device', MemberContext> {
  anyone: Pick<MemberContext, 'world'>;
  account: Pick<MemberContext, 'world' | 'me'>;
}

type Answer<Name extends CallName> =
  Reply<Name> extends undefined ? void : Reply<Name>;

/** A handler gets checked input from a caller who has the route's role. It refuses before it changes anything. */
export type Handlers = {
  [Name in CallName]?: (
    input: ParsedInput<Name>,
    context: ContextByAccess[Endpoints[Name]['access']],
    image: ImageFile,
  ) => Answer<Name> | Promise<Answer<Name>>;
};
