import { Navigate } from 'react-router';
import { useSession } from '../auth/use-session';

export function Home() {
  const { user, projects } = useSession();
  return (
    <Navigate replace to={user.admin && projects.length === 0 ? '/first-steps' : '/dashboard'} />
  );
}
