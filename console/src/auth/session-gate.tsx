import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, type ReactNode } from 'react';
import { sessionQuery, useLapsed } from '../api/session';
import { Loaded } from '../ui/loaded';
import { Mark } from '../ui/mark';
import { LapsedDialog } from './lapsed-dialog';
import { SessionContext } from './use-session';

const SignInPage = lazy(() => import('./sign-in-page'));

/** Signing in happens at whatever address was asked for, so a link from a mail still arrives. */
export function SessionGate({ children }: { children: ReactNode }) {
  const query = useQuery(sessionQuery);
  const lapsed = useLapsed();
  const session = query.data;

  if (session === null)
    return (
      <Suspense>
        <SignInPage />
      </Suspense>
    );
  if (!session) {
    return (
      <main className="grid min-h-dvh place-items-center">
        {query.isLoading ? (
          <Mark className="size-16 motion-safe:animate-pulse" />
        ) : (
          <Loaded query={query}>{() => null}</Loaded>
        )}
      </main>
    );
  }
  return (
    <SessionContext value={session}>
      {children}
      {lapsed && <LapsedDialog email={session.user.email} />}
    </SessionContext>
  );
}
