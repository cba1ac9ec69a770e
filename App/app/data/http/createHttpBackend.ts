import axios, { type AxiosInstance, isAxiosError } from 'axios';

import {
  type Backend,
  type CallInput,
  type CallName,
  type CallOptions,
  type Endpoint,
  endpoints,
  type Reply,
  type Session,
  sessionSchema,
} from '@stowshot/data';

import type { Connection } from '../connection';
import { exchange } from './exchange';
import { hearServerTime } from './hearServerTime';
import { createTokenKeeper, type TokenKeeper } from './tokenKeeper';

declare module 'axios' {
  interface AxiosRequestConfig {
    caller?: {
      userId: string | undefined;
      token?: string;
      refusedToken?: string;
    };
  }
}

/** Adds the bearer token and, on 401, refreshes it once and sends the request again. */
function authenticate(
  client: AxiosInstance,
  tokens: TokenKeeper,
): AxiosInstance {
  client.interceptors.request.use(async config => {
    const { userId, refusedToken } = config.caller ?? {};
    const token = await tokens.tokenFor(userId, refusedToken);
    config.headers.setAuthorization(`Bearer ${token}`);
    return { ...config, caller: { userId, refusedToken, token } };
  });
  client.interceptors.response.use(null, (error: unknown) => {
    const config =
      isAxiosError(error) && error.status === 401 ? error.config : undefined;
    if (!config?.caller || config.caller.refusedToken) throw error;
    return client.request({
      ...config,
      caller: { ...config.caller, refusedToken: config.caller.token },
    });
  });
  return client;
}

/** Only `fetch` can leave the cookies of a page's own origin alone. It reports an upload's progress only over HTTP/2. */
function spareCookies(client: AxiosInstance): void {
  client.interceptors.request.use(config => ({
    ...config,
    adapter: 'fetch',
    onUploadProgress: undefined,
  }));
}

export function createHttpBackend(connection: Connection): Backend {
  // By default React Native would keep the server's cookie, and with it the refresh token, outside the keychain.
  // A browser sends its own origin's cookies either way.
  const defaults = {
    baseURL: `${connection.serverUrl}/api`,
    withCredentials: false,
  };
  const newClient = (): AxiosInstance =>
    hearServerTime(axios.create(defaults), connection);
  const anonymous = newClient();
  if (connection.sparesCookies) spareCookies(anonymous);
  const tokens = createTokenKeeper(anonymous, connection);
  const signedIn = authenticate(newClient(), tokens);

  function send<Name extends CallName>(
    name: Name,
    input: CallInput<Name>,
    options?: CallOptions,
  ): Promise<unknown> {
    const { access, reply }: Endpoint = endpoints[name];
    if (name === 'signOut') return tokens.end();
    if (reply === sessionSchema)
      return tokens.begin(
        () => exchange(anonymous, name, input) as Promise<Session>,
      );
    if (access === 'anyone') return exchange(anonymous, name, input);
    return exchange(signedIn, name, input, {
      ...options,
      caller: { userId: connection.currentUserId() },
    });
  }

  return {
    call: (name, input, options) =>
      send(name, input, options) as Promise<Reply<typeof name>>,

    locateFile(url) {
      const uri = connection.serverUrl + url;
      // An <img> sends no header; the browser's cookie signs it in.
      const token = connection.device.secrets && tokens.peek();
      return token
        ? { uri, headers: { Authorization: `Bearer ${token}` } }
        : { uri };
    },
  };
}
