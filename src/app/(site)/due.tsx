import { DueScreen } from '~/components/readiness/due-screen';

export default function Due() {
  return <DueScreen />;
}
