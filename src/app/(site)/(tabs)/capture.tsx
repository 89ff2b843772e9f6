import { CaptureTiles } from '~/components/capture/capture-tiles';
import { ForYou } from '~/components/capture/for-you';
import { InterruptedPhotoNotice } from '~/components/capture/interrupted-photo';
import { ScreenBody } from '~/components/ui/screen';

export default function Capture() {
  return (
    <ScreenBody className="gap-5 pt-2">
      <InterruptedPhotoNotice />
      <ForYou />
      <CaptureTiles />
    </ScreenBody>
  );
}
