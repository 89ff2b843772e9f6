import { hasSigned, limits, type DraftAttendee, type RosterEntry } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { PickSheet } from '../form/pick-sheet';
import { Button, widths } from '../ui/button';

interface RosterSheetProps {
  roster: readonly RosterEntry[];
  attendees: DraftAttendee[];
  onChange: (attendees: DraftAttendee[]) => void;
  onClose: () => void;
}

export function RosterSheet({ roster, attendees, onChange, onClose }: RosterSheetProps) {
  const { t } = useTranslation();
  const picked = new Map(attendees.map((attendee) => [attendee.userId, attendee]));
  const room = limits.attendees - attendees.length;
  const absent = roster.filter(({ id }) => !picked.has(id));
  const add = (people: readonly RosterEntry[]) =>
    onChange([...attendees, ...people.map(({ id, name }) => ({ userId: id, name }))]);

  const options = roster.map((person) => {
    const attendee = picked.get(person.id);
    const signed = attendee !== undefined && hasSigned(attendee);
    return {
      ...person,
      label: person.name,
      detail: t(signed ? 'briefing.signed' : `terms.role.${person.role}`),
      checked: attendee !== undefined,
      disabled: attendee ? signed : room <= 0,
    };
  });

  return (
    <PickSheet
      multiple
      title={t('briefing.roster')}
      options={options}
      onPick={(person) =>
        person.checked
          ? onChange(attendees.filter(({ userId }) => userId !== person.id))
          : add([person])
      }
      onClose={onClose}
    >
      <Button
        variant="secondary"
        label={t('briefing.everyone')}
        disabled={absent.length === 0 || absent.length > room}
        className={widths.lesser}
        onPress={() => add(absent)}
      />
    </PickSheet>
  );
}
