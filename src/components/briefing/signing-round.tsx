import type { DraftAttendee, Media } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreen } from '../media/full-screen';
import { SignaturePad } from '../media/signature-pad';
import { Button } from '../ui/button';

interface SigningRoundProps {
  topic: string;
  attendees: readonly DraftAttendee[];
  /** The places in `attendees` of those who are to sign, in turn. */
  turns: readonly number[];
  onSigned: (index: number, signature: Media) => void;
  onClose: () => void;
}

/** The phone goes from hand to hand. Each pad names its signer and starts empty. */
export function SigningRound({ topic, attendees, turns, onSigned, onClose }: SigningRoundProps) {
  const { t } = useTranslation();
  const [turn, setTurn] = useState(0);
  const index = turns[turn] ?? -1;
  const signer = attendees[index];
  if (!signer) return null;
  const isLast = turn === turns.length - 1;
  const passOn = () => (isLast ? onClose() : setTurn(turn + 1));

  return (
    <FullScreen
      title={t('briefing.turn', { number: turn + 1, total: turns.length })}
      subtitle={topic}
      right={
        <Button
          variant="ghost"
          size="small"
          label={t('briefing.skip')}
          className="px-0"
          onPress={passOn}
        />
      }
      onClose={onClose}
    >
      <SignaturePad
        key={index}
        heading={signer.name}
        statement={t('briefing.statement')}
        doneLabel={t(isLast ? 'forms.done' : 'briefing.nextPerson')}
        onSigned={(signature) => {
          onSigned(index, signature);
          passOn();
        }}
      />
    </FullScreen>
  );
}
