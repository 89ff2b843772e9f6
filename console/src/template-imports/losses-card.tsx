import { mdiClose, mdiContentCopy, mdiEyeOutline } from '@mdi/js';
import { lossEffects, type Loss, type TemplateImport } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { i18n } from '../lib/i18n';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { copy } from '../ui/copy-box';
import { Pill } from '../ui/pill';
import { Cell, Detail, Row, Table } from '../ui/table';
import type { Look } from '../ui/tones';

const looks = {
  leftOut: { icon: mdiClose, tone: 'destructive' },
  changed: { icon: mdiEyeOutline, tone: 'warning' },
} satisfies Record<string, Look>;

const reasonFor = ({ code, detail }: Loss) => i18n.t(`templateImports.loss.${code}`, { detail });

function rowsOf(losses: Loss[]) {
  const numbers = losses.map(({ row }) => row).join(', ');
  const rows = i18n.t('templateImports.losses.rows', { count: losses.length, rows: numbers });
  const sheet = losses[0]?.sheet;
  return sheet ? i18n.t('templateImports.losses.ofSheet', { rows, sheet }) : rows;
}

function copyAll(losses: Loss[]) {
  const lines = losses.map((loss) => `${rowsOf([loss])}: ${loss.text}\n${reasonFor(loss)}\n`);
  copy(lines.join('\n'));
}

/** A line for each reason, so that these don't bury the losses that matter. */
function SlightLosses({ losses }: { losses: Loss[] }) {
  const { t } = useTranslation();
  const reasonId = ({ sheet, code }: Loss) => `${sheet} ${code}`;
  const reasons = new Map(losses.map((loss) => [reasonId(loss), loss]));
  return (
    <div className="space-y-1.5 px-5 py-4">
      <h3 className="font-semibold">{t('templateImports.losses.slight')}</h3>
      <ul className="space-y-1.5">
        {[...reasons].map(([id, loss]) => (
          <li key={id}>
            {reasonFor(loss)}{' '}
            <span className="text-muted-foreground">
              {rowsOf(losses.filter((each) => reasonId(each) === id))}
            </span>
          </li>
        ))}
      </ul>
    </div>
  );
}

export function LossesCard({ report: { losses, counts } }: { report: TemplateImport }) {
  const { t } = useTranslation();
  const title = t('templateImports.losses.title');
  const total = counts.leftOut + counts.changed + counts.slight;
  return (
    <Card
      flush
      title={title}
      description={t('templateImports.losses.lead')}
      action={
        <Button icon={mdiContentCopy} onClick={() => copyAll(losses)}>
          {t('templateImports.losses.copy')}
        </Button>
      }
    >
      <div className="divide-y">
        {counts.slight < total && (
          <Table
            flush
            label={title}
            columns={(['row', 'says', 'effect', 'why'] as const).map((column) =>
              t(`templateImports.losses.${column}`),
            )}
          >
            {losses.map((loss, index) => {
              const effect = lossEffects[loss.code];
              return (
                effect !== 'slight' && (
                  <Row key={index}>
                    <Cell className="w-20 whitespace-nowrap font-semibold tabular-nums">
                      {loss.row} <Detail>{loss.sheet}</Detail>
                    </Cell>
                    <Cell className="w-1/3 min-w-40 [overflow-wrap:anywhere]">{loss.text}</Cell>
                    <Cell className="w-28">
                      <Pill {...looks[effect]}>{t(`templateImports.effect.${effect}`)}</Pill>
                    </Cell>
                    <Cell className="min-w-56 [overflow-wrap:anywhere]">{reasonFor(loss)}</Cell>
                  </Row>
                )
              );
            })}
          </Table>
        )}
        {counts.slight > 0 && (
          <SlightLosses losses={losses.filter(({ code }) => lossEffects[code] === 'slight')} />
        )}
        {losses.length < total && (
          <p className="p-3 text-center text-muted-foreground">
            {t('common.shownOf', { shown: losses.length, total })}
          </p>
        )}
      </div>
    </Card>
  );
}
