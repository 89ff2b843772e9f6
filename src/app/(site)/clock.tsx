import { ClockScreen } from '~/components/clock/clock-screen';
import { IfPermitted } from '~/components/form/if-permitted';

export default function Clock() {
  return (
    <IfPermitted kind="clock">
      <ClockScreen />
    </IfPermitted>
  );
}
