import { queryOptions } from '@tanstack/react-query';
import { CSRF_HEADER, type BodyOf, type ConsoleSession } from '@toeboard/domain/admin';
import { create } from 'zustand';
import { spokenLanguage } from '../lib/i18n';
import { endsSignIn } from './failure';
import { exchangeOf, send, type Exchange } from './http';
import { queryClient } from './query-client';

const queryKey = ['session'];
const knownSession = () => queryClient.getQueryData<ConsoleSession | null>(queryKey);

/** The sign-in has ended under an open page, which stays as it is until the password is given. */
export const useLapsed = create(() => false);

function unlessSignedOut(error: unknown) {
  if (endsSignIn(error)) return null;
  throw error;
}

const readSession = () => send(exchangeOf('getSession')).catch(unlessSignedOut);

export const sessionQuery = queryOptions({
  queryKey,
  async queryFn({ signal }) {
    const fresh = await readSession();
    signal.throwIfAborted();
    const known = knownSession();
    // Another tab may have signed someone else in. This page's work must not go out as theirs.
    const lapsed = known != null && fresh?.user.id !== known.user.id;
    useLapsed.setState(lapsed);
    return lapsed ? known : fresh;
  },
});

export async function signIn(body: BodyOf<'signIn'>) {
  const session = await send(
    exchangeOf('signIn', { body: { ...body, language: spokenLanguage() } }),
  );
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, session);
  useLapsed.setState(false);
}

export const sendSigned = <Reply>(exchange: Exchange<Reply>, session = knownSession()) =>
  send({ ...exchange, headers: { ...exchange.headers, [CSRF_HEADER]: session?.csrfToken } });

export async function signOut() {
  const session = await readSession();
  if (session) await sendSigned(exchangeOf('signOut'), session);
}

/** Resolves once the same person is signed in again. */
export async function renewSignIn() {
  await queryClient.fetchQuery(sessionQuery);
  if (!useLapsed.getState()) return;
  await new Promise<void>((resolve) => {
    const stop = useLapsed.subscribe(() => {
      stop();
      resolve();
    });
  });
}
