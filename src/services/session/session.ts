import { emailSchema } from '@toeboard/domain';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '~/api/client';
import { Failure, failureCodeOf, type FailureCode } from '~/api/failure';
import { createHttpClient, type ClientOptions } from '~/api/http-client';
import type { Device } from '~/device/types';
import { countOutbox } from '../outbox/delivery';
import { scopeStore } from '../storage/scoped-store';
import { openWorkspace, type Workspace } from '../workspace';
import { syncWithinLimit } from './background-sync';
import { connect, type Connection } from './connection';
import { createCredentials, type Credentials } from './credentials';
import { openInstall, type OpenInstall } from './install';
import { readServerAddress } from './server-address';
import { identify, type SignedIn } from './sign-in';
import { hashWithScrypt, type HashPassword } from './verifiers';

export interface AppSettings {
  /** From the build. Where it is null, the app asks once. */
  serverUrl: string | null;
  allowHttp: boolean;
}

export type SessionState =
  | { phase: 'loading' | 'needsServer' }
  | { phase: 'unreadable'; code: FailureCode }
  | { phase: 'signedOut'; serverUrl: string }
  | { phase: 'signedIn' | 'blocked'; serverUrl: string; workspace: Workspace };

export interface SessionOptions extends Pick<ClientOptions, 'language'> {
  device: Device;
  settings: AppSettings;
  createApi?: (serverUrl: string) => ApiClient;
  hashPassword?: HashPassword;
}

export type Session = ReturnType<typeof createSession>;

// Its failure must not keep anyone from their work.
const recoverPhoto = ({ photos }: Workspace) => photos.recover().catch(() => undefined);

/** The app's root service: which server, who is signed in, and their workspace. */
export function createSession({
  device,
  settings,
  language,
  createApi = (serverUrl) => createHttpClient(serverUrl, device, { language }),
  hashPassword = hashWithScrypt,
}: SessionOptions) {
  const state = createStore<SessionState>(() => ({ phase: 'loading' }));
  const show = (next: SessionState) => state.setState(next, true);
  const inTurn = pLimit(1);
  let install: OpenInstall | null = null;
  let connection: Connection | null = null;
  let current: { workspace: Workspace; credentials: Credentials } | null = null;
  let hasScreens = false;

  function ready() {
    if (!install || !connection) throw new Failure('unexpected');
    return { install, connection };
  }

  function connectTo(opened: OpenInstall, serverUrl: string) {
    connection = connect(
      device,
      opened.current().deviceId,
      serverUrl,
      createApi(serverUrl),
      hashPassword,
    );
  }

  async function open({ scope, credentials }: SignedIn) {
    const { api, deviceId, verifiers } = ready().connection;
    const store = scopeStore(ready().install.store, scope);
    const workspace = await openWorkspace(
      { device, deviceId, scope, store, api, authorise: credentials.authorise },
      {
        handoverToken: credentials.handoverToken,
        async noteDisabled(email, token) {
          await verifiers.forget(email);
          await credentials.keepHandoverToken(token);
        },
      },
    );
    // What became of a photo is told once, so a background run must leave it for the screens.
    if (hasScreens) await recoverPhoto(workspace);
    return { workspace, credentials };
  }

  function enter(opened: NonNullable<typeof current>) {
    const { workspace } = opened;
    const { serverUrl } = ready().connection;
    const follow = () => {
      const phase = workspace.cache.setup.getState().blocked ? 'blocked' : 'signedIn';
      if (current === opened && state.getState().phase !== phase)
        show({ phase, serverUrl, workspace });
    };
    current = opened;
    workspace.cache.setup.subscribe(follow);
    workspace.sync.start();
    follow();
  }

  async function resume() {
    install = await openInstall(device);
    const address = settings.serverUrl ?? install.current().serverUrl;
    if (!address) return show({ phase: 'needsServer' });
    const serverUrl = readServerAddress(address, settings.allowHttp);
    connectTo(install, serverUrl);
    // A build that names another server must not send it the old one's tokens or work.
    if (serverUrl !== install.current().serverUrl) await install.update({ serverUrl, scope: null });
    const { scope } = install.current();
    if (!scope) return show({ phase: 'signedOut', serverUrl });
    try {
      enter(await open({ scope, credentials: createCredentials(ready().connection, scope) }));
    } catch (error) {
      if (failureCodeOf(error) !== 'signed_out') throw error;
      show({ phase: 'signedOut', serverUrl });
    }
  }

  const resumeOrExplain = () =>
    resume().catch((error: unknown) => show({ phase: 'unreadable', code: failureCodeOf(error) }));

  return {
    state,
    canChangeServer: settings.serverUrl === null,

    /** Opens the phone's storage. Call it as the screens mount, and again to retry after `unreadable`. */
    start: () =>
      inTurn(async () => {
        hasScreens = true;
        if (!current) return resumeOrExplain();
        // Android can end the screens behind the camera, and leave this session running.
        await recoverPhoto(current.workspace);
      }),

    /** Uses the screens' own engine, or opens the one that they will use. Resolves with whether all went well. */
    async syncInBackground() {
      await inTurn(() => (current ? undefined : resumeOrExplain()));
      if (current) return syncWithinLimit(current.workspace.sync, device.time);
      return state.getState().phase !== 'unreadable';
    },

    /** Keeps the address only if a Toeboard server answers there. */
    setServer: (typed: string) =>
      inTurn(async () => {
        if (!install || current) return;
        const serverUrl = readServerAddress(typed, settings.allowHttp);
        await createApi(serverUrl).ping();
        await install.update({ serverUrl });
        connectTo(install, serverUrl);
        show({ phase: 'signedOut', serverUrl });
      }),

    signIn: (email: string, password: string) =>
      inTurn(async () => {
        if (current) return;
        const known = await identify(ready().connection, ready().install.store, {
          email: emailSchema.parse(email),
          password,
        });
        const opened = await open(known);
        try {
          if (known.disabled) {
            await opened.workspace.sync.block(known.disabled);
            // A disabled account gets as far as the blocked screen only to hand over unsent work.
            if (countOutbox(opened.workspace.outbox.items()).unsynced === 0) throw known.disabled;
          }
          await ready().install.update({ scope: known.scope });
        } catch (error) {
          // Left open, it would take the next sign-in's photos for strays, and sweep them away.
          await opened.workspace.close();
          throw error;
        }
        enter(opened);
      }),

    /** After the server has ended a sign-in. The queue is untouched, and goes as soon as this resolves. */
    confirmPassword: (password: string) =>
      inTurn(async () => {
        if (!current) return;
        const { workspace, credentials } = current;
        try {
          await credentials.accept(
            await ready().connection.login({ email: workspace.cache.user().email, password }),
          );
        } catch (error) {
          if (!(error instanceof Failure) || error.handover?.userId !== workspace.cache.user().id)
            throw error;
          await workspace.sync.block(error);
        }
        void workspace.sync.tryAtOnce();
      }),

    forgotPassword: (email: string) => ready().connection.api.forgot(emailSchema.parse(email)),

    /** Unsent work stays on the phone, for when its owner signs in again. */
    signOut: () =>
      inTurn(async () => {
        if (!current) return;
        await ready().install.update({ scope: null });
        const { workspace, credentials } = current;
        current = null;
        show({ phase: 'signedOut', serverUrl: ready().connection.serverUrl });
        await Promise.all([workspace.close(), credentials.end()]);
      }),
  };
}
