import { Navigate } from 'react-router';
import { useFirstSteps } from '../first-steps/use-first-steps';
import { Skeleton } from '../ui/loaded';

export function Home() {
  const { query, left } = useFirstSteps();
  if (query.isLoading) return <Skeleton />;
  return <Navigate replace to={left > 0 ? '/first-steps' : '/records'} />;
}
