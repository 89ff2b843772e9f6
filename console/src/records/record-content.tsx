import {
  dayworkTotals,
  fieldsOf,
  joinDetails,
  shownSections,
  type Attendee,
  type DayworkLine,
  type RecordWrite,
  type Template,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useSite } from '../auth/use-session';
import { formatInstant, formatReading } from '../lib/format';
import { Topic } from '../templates/topic';
import { Card } from '../ui/card';
import { Cell, Row, Subject, Table } from '../ui/table';
import { AnswerList } from './answers';
import { ErasedMedia, Signature } from './media';

function Attendees({ attendees, timeZone }: { attendees: Attendee[]; timeZone?: string }) {
  const { t } = useTranslation();
  return (
    <Card
      flush
      title={t('records.attendees.title')}
      description={t('records.attendees.count', { count: attendees.length })}
    >
      <Table
        flush
        label={t('records.attendees.title')}
        columns={[
          t('common.name'),
          t('records.attendees.signedAt'),
          t('templates.fieldType.signature'),
        ]}
      >
        {attendees.map(({ userId, name, company, signatureMediaId, signedAt }) => (
          <Row key={signatureMediaId}>
            <Cell>
              <Subject
                title={name}
                detail={joinDetails(!userId && t('records.attendees.visitor'), company)}
              />
            </Cell>
            <Cell>{formatInstant(signedAt, timeZone)}</Cell>
            <Cell>
              <Signature
                id={signatureMediaId}
                label={t('records.attendees.signatureOf', { name })}
              />
            </Cell>
          </Row>
        ))}
      </Table>
    </Card>
  );
}

function Lines({ lines }: { lines: DayworkLine[] }) {
  const { t } = useTranslation();
  return (
    <Card
      flush
      title={t('records.lines.title')}
      description={t('records.lines.totals', dayworkTotals(lines))}
    >
      <Table
        flush
        label={t('records.lines.title')}
        columns={[t('records.lines.item'), t('common.type'), t('records.lines.quantity')]}
      >
        {lines.map(({ type, label, operatives, qty, unit }, index) => (
          <Row key={index}>
            <Cell>
              <Subject title={label} detail={operatives} />
            </Cell>
            <Cell>{t(`terms.line.${type}`)}</Cell>
            <Cell className="font-medium tabular-nums">
              {formatReading(qty)} {unit}
            </Cell>
          </Row>
        ))}
      </Table>
    </Card>
  );
}

/** One version of a record, against the template version that it was filled in on. */
export function RecordContent({
  content,
  template,
  erasedMedia,
}: {
  content: Omit<RecordWrite, 'status'>;
  template: Template | null;
  erasedMedia: string[];
}) {
  const { t } = useTranslation();
  const { timeZone } = useSite(content.projectId);
  const fields = fieldsOf(content.kind, template) ?? [];
  const attendees = content.attendees ?? [];
  const lines = content.lines ?? [];
  return (
    <ErasedMedia value={erasedMedia}>
      {shownSections(fields, content.answers).map((section) => (
        <Card flush key={section.key} title={section.title ?? t('records.answers')}>
          <AnswerList fields={section.fields} content={content} />
        </Card>
      ))}
      {attendees.length > 0 && <Attendees attendees={attendees} timeZone={timeZone} />}
      {template?.content && (
        <Card title={t('records.topic')}>
          <Topic content={template.content} />
        </Card>
      )}
      {lines.length > 0 && <Lines lines={lines} />}
    </ErasedMedia>
  );
}
