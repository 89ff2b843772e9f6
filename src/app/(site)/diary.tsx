import { DiaryDays } from '~/components/diary/diary-days';
import { IfPermitted } from '~/components/form/if-permitted';

export default function Diary() {
  return (
    <IfPermitted kind="diary">
      <DiaryDays />
    </IfPermitted>
  );
}
