import { attendeeSchema, limits, type DraftAttendee } from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/button';
import { TextField } from '../ui/field';
import { Sheet } from '../ui/sheet';

const visitorSchema = attendeeSchema.pick({ name: true, company: true });
const NOBODY = { name: '', company: '', refused: false };
const NAME_INPUT = {
  autoCapitalize: 'words',
  autoCorrect: false,
  maxLength: limits.nameCharacters,
} as const;

interface VisitorSheetProps {
  open: boolean;
  onAdd: (visitor: DraftAttendee) => void;
  onClose: () => void;
}

/** What was typed is still there if the sheet is closed by accident. */
export function VisitorSheet({ open, onAdd, onClose }: VisitorSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(NOBODY);

  function add() {
    const { data: visitor } = visitorSchema.safeParse(typed);
    if (!visitor) return setTyped({ ...typed, refused: true });
    onAdd(visitor);
    setTyped(NOBODY);
    onClose();
  }

  return (
    <Sheet
      open={open}
      title={t('briefing.addVisitor')}
      footer={<Button label={t('briefing.add')} onPress={add} />}
      onClose={onClose}
    >
      <TextField
        required
        autoFocus
        label={t('briefing.visitorName')}
        error={typed.refused ? t('forms.problem.required') : null}
        value={typed.name}
        onChangeText={(name) => setTyped({ ...typed, name, refused: false })}
        {...NAME_INPUT}
      />
      <TextField
        label={t('briefing.visitorCompany')}
        value={typed.company}
        onChangeText={(company) => setTyped({ ...typed, company })}
        onSubmitEditing={add}
        {...NAME_INPUT}
      />
    </Sheet>
  );
}
