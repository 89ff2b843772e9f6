import {
  fieldsOf,
  hasSigned,
  joinDetails,
  numberIn,
  templateOf,
  type DefectEventWrite,
  type DefectWrite,
  type RecordDraft,
  type RecordWrite,
} from '@toeboard/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { titleOf } from '~/lib/format';
import type { Subject } from '~/models/outbox';
import { useWorkspace } from '~/providers/workspace';
import { AnswersView } from '../form/answers-view';
import { PhotoGrid } from '../media/photo-grid';
import { SeverityPill } from '../pills';
import { Notice } from '../ui/notice';
import { Sheet } from '../ui/sheet';
import { ListSkeleton } from '../ui/skeleton';
import { Text } from '../ui/text';
import { ItemButton } from './item-button';

type DefectWork = Partial<
  Pick<DefectWrite, 'severity' | 'description' | 'locationNote' | 'media'> &
    Pick<DefectEventWrite, 'note'>
>;

function HeldRecord({ record }: { record: RecordDraft | RecordWrite }) {
  const { t } = useTranslation();
  const templates = useStore(useWorkspace().cache.templates.watch());
  const fields = fieldsOf(record.kind, templateOf(templates.items, record));
  if (templates.status === 'loading' || templates.status === 'partial') return <ListSkeleton />;
  if (!fields) return <Notice tone="warning" message={t('records.detail.noTemplate')} />;

  const lines = record.lines?.map((line) => {
    const qty = numberIn(line.qty);
    // What was typed and is not yet a number is shown, and not counted.
    return {
      ...line,
      qty: qty ?? 0,
      label: joinDetails(line.label, qty === null && `${line.qty}`),
    };
  });
  const attendees = [...(record.attendees ?? [])].filter(hasSigned);
  return <AnswersView record={{ ...record, lines, attendees }} fields={fields} />;
}

function HeldDefect({ item, work }: { item: Subject; work: DefectWork }) {
  const notes = [work.description, work.locationNote, work.note].filter(Boolean);
  return (
    <>
      {work.severity && <SeverityPill severity={work.severity} />}
      {notes.length > 0 && <Text selectable>{notes.join('\n\n')}</Text>}
      <PhotoGrid projectId={item.projectId} photos={work.media ?? []} />
    </>
  );
}

interface ViewHeldWorkProps {
  item: Subject;
  work: RecordDraft | RecordWrite | DefectWork;
}

/** Shows the user's own work, read-only, where its project cannot be opened. */
export function ViewHeldWork({ item, work }: ViewHeldWorkProps) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <ItemButton item={item} label={t('sync.log.view')} onPress={() => setOpen(true)} />
      <Sheet open={open} title={titleOf(item)} onClose={() => setOpen(false)}>
        {'answers' in work ? <HeldRecord record={work} /> : <HeldDefect item={item} work={work} />}
      </Sheet>
    </>
  );
}
