import { RollCallScreen } from '~/components/roll-call/roll-call-screen';

export default function RollCall() {
  return <RollCallScreen />;
}
