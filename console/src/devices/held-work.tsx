import { mdiAlertCircleOutline, mdiCloudUploadOutline } from '@mdi/js';
import { joinDetails, outcomeOf, statusOf } from '@toeboard/domain';
import { asShown, type DeviceDetail, type HeldItem } from '@toeboard/domain/admin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, wordsForError } from '../api/failure';
import { useSite } from '../auth/use-session';
import { formatInstant } from '../lib/format';
import { toggled } from '../lib/lists';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { Tick } from '../ui/inputs';
import { NothingHere } from '../ui/listing';
import { kindIcons } from '../ui/looks';
import { Pill } from '../ui/pill';
import { ActionsCell, Cell, Row, Subject, Table } from '../ui/table';
import { decisionLooks, HandoverDialog } from './handover-dialog';

const looks = {
  ...decisionLooks,
  stranded: { icon: mdiAlertCircleOutline, tone: 'accent' },
  waiting: { icon: mdiCloudUploadOutline, tone: 'neutral' },
} as const;

/** The server refused what it says and not who sent it, so taking it in would change nothing. */
const isUnacceptable = ({ refusal }: HeldItem) =>
  refusal != null && outcomeOf(refusal) === 'refused' && statusOf(refusal) !== 403;

interface HeldRowProps {
  item: HeldItem;
  selected: boolean;
  onToggle: () => void;
}

function HeldRow({ item, selected, onToggle }: HeldRowProps) {
  const { t } = useTranslation();
  const { type, kind, files, stranded, refusal } = item;
  const site = useSite(item.projectId);
  const name =
    type !== 'record' && type !== 'defect' && type !== 'clockEvent'
      ? t(`devices.write.${type}`)
      : t(`terms.kind.${kind}`);
  const when = formatInstant(item.queuedAt, site.timeZone);
  const standing = item.decision ?? (stranded ? 'stranded' : 'waiting');
  return (
    <Row>
      <Cell>
        <Subject
          picture={<IconBadge icon={kindIcons[kind]} />}
          title={name}
          detail={joinDetails(
            files > 0 && t('devices.fileCount', { count: files }),
            refusal &&
              isUnacceptable(item) &&
              t('devices.refused', { reason: wordsForError(new Failure(refusal)) }),
          )}
        />
      </Cell>
      <Cell>{site.name}</Cell>
      <Cell>{when}</Cell>
      <Cell>
        <Pill {...looks[standing]}>{t(`devices.item.${standing}`)}</Pill>
      </Cell>
      <ActionsCell>
        {stranded && (
          <Tick
            bare
            label={t('common.select', { name: joinDetails(name, when) })}
            checked={selected}
            onChange={onToggle}
          />
        )}
      </ActionsCell>
    </Row>
  );
}

export function HeldWork({ device }: { device: DeviceDetail }) {
  const { t } = useTranslation();
  // What awaits a decision starts ticked, and the rest unticked.
  const [flipped, setFlipped] = useState<string[]>([]);
  const isSelected = ({ stranded, decision, hash }: HeldItem) =>
    stranded && !decision !== flipped.includes(hash + decision);
  const flip = ({ hash, decision }: HeldItem) =>
    setFlipped(toggled(flipped, hash + decision, !flipped.includes(hash + decision)));
  const selected = device.held.filter(isSelected);
  const itemsTo = { discard: selected, take: selected.filter((item) => !isUnacceptable(item)) };
  return (
    <Card
      flush
      title={t('devices.unsent')}
      description={
        device.reportedAt
          ? t('devices.reported', { when: formatInstant(device.reportedAt) })
          : undefined
      }
      action={
        device.held.some(({ stranded }) => stranded) && (
          <div className="flex flex-wrap gap-2">
            {(['discard', 'take'] as const).map((decision) => (
              <Button
                key={decision}
                variant={decision === 'take' ? 'primary' : 'outline'}
                icon={decisionLooks[decision].icon}
                disabled={itemsTo[decision].length === 0}
                onClick={() =>
                  openDialog(
                    <HandoverDialog
                      device={device}
                      decision={decision}
                      writes={itemsTo[decision].map(asShown)}
                    />,
                  )
                }
              >
                {t(`devices.${decision}.open`)}
              </Button>
            ))}
          </div>
        )
      }
    >
      {device.held.length === 0 ? (
        <NothingHere>{t('devices.nothingHeld')}</NothingHere>
      ) : (
        <Table
          flush
          actions
          label={t('devices.unsent')}
          columns={[
            t('common.type'),
            t('common.project'),
            t('devices.captured'),
            t('common.statusLabel'),
          ]}
        >
          {device.held.map((item) => (
            <HeldRow
              key={item.hash}
              item={item}
              selected={isSelected(item)}
              onToggle={() => flip(item)}
            />
          ))}
        </Table>
      )}
    </Card>
  );
}
