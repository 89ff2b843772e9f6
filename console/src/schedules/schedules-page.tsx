import { idSchema, schedulableKinds, validDaysOf } from '@toeboard/domain';
import type { ReplyOf } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { call } from '../api/client';
import { useRead } from '../api/queries';
import { useFilters } from '../lib/use-filters';
import { ProjectSelect } from '../projects/project-choices';
import { validityWords } from '../readiness/looks';
import { useReportProject } from '../reports/use-report-project';
import { sectionIcons } from '../shell/sections';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { NothingHere } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { kindIcons } from '../ui/looks';
import { Page } from '../ui/page';
import { Pill } from '../ui/pill';
import { ActionsCell, Cell, Detail, Row, Subject, Table } from '../ui/table';
import { ScheduleDialog, type Schedulable } from './schedule-dialog';

const filtersSchema = z.object({ projectId: idSchema.optional() });

interface ScheduleTableProps {
  label: string;
  rows: (Schedulable & Record<'id' | 'icon' | 'detail', string>)[];
  empty: string;
}

function ScheduleTable({ label, rows, empty }: ScheduleTableProps) {
  const { t } = useTranslation();
  if (rows.length === 0) return <NothingHere>{empty}</NothingHere>;
  return (
    <Table flush actions label={label} columns={[t('common.name'), t('schedules.validity')]}>
      {rows.map(({ id, icon, detail, ...row }) => {
        const action = t(row.validDays ? 'schedules.change' : 'schedules.set');
        const validity = validityWords(row.validDays);
        return (
          <Row key={id}>
            <Cell className="w-1/2">
              <Subject picture={<IconBadge icon={icon} />} title={row.name} detail={detail} />
            </Cell>
            <Cell>
              {row.validDays ? (
                <Pill icon={sectionIcons.schedules} tone="primary">
                  {validity}
                </Pill>
              ) : (
                <Detail>{validity}</Detail>
              )}
            </Cell>
            <ActionsCell>
              <Button
                variant="ghost"
                aria-label={t('schedules.action', { action, name: row.name })}
                onClick={() => openDialog(<ScheduleDialog {...row} />)}
              >
                {action}
              </Button>
            </ActionsCell>
          </Row>
        );
      })}
    </Table>
  );
}

type Schedules = { schedules: ReplyOf<'listSchedules'> };

function TypesCard({ schedules }: Schedules) {
  const { t } = useTranslation();
  const title = t('schedules.types.title');
  return (
    <Card flush title={title} description={t('schedules.types.lead')}>
      <Loaded query={useRead('listAssetTypes', {})}>
        {(types) => (
          <ScheduleTable
            label={title}
            empty={t('schedules.types.none')}
            rows={types.map(({ type, assets, hasCheck }) => ({
              id: type,
              icon: kindIcons.assetCheck,
              name: type,
              detail: hasCheck
                ? t('schedules.types.assets', { count: assets })
                : t('schedules.types.noCheck'),
              validDays: validDaysOf(schedules, { type }),
              save: (validDays) =>
                call('scheduleAssetType', { body: { assetType: type, validDays } }),
            }))}
          />
        )}
      </Loaded>
    </Card>
  );
}

function TemplatesCard({ schedules }: Schedules) {
  const { t } = useTranslation();

  const { values, set } = useFilters(filtersSchema);
  const projectId = useReportProject(values.projectId)?.id;
  const query = useRead('listTemplates', {});
  const title = t('schedules.templates.title');
  const own = schedules.filter((schedule) => schedule.projectId === projectId);
  const chooser = projectId && (
    <ProjectSelect value={projectId} onChange={(id) => set({ projectId: id })} />
  );
  return (
    <Card flush title={title} description={t('schedules.templates.lead')} action={chooser}>
      <Loaded query={query}>
        {(templates) => (
          <ScheduleTable
            label={title}
            empty={t('schedules.templates.none')}
            rows={schedulableKinds
              .flatMap((wanted) =>
                templates.filter(({ kind, status }) => kind === wanted && status === 'published'),
              )
              .flatMap(({ id: templateId, kind, title: name }) =>
                projectId
                  ? {
                      id: templateId,
                      icon: kindIcons[kind],
                      name,
                      detail: t(`terms.kind.${kind}`),
                      validDays:
                        own.find((each) => each.templateId === templateId)?.validDays ?? null,
                      save: (validDays) =>
                        call('scheduleTemplate', { body: { projectId, templateId, validDays } }),
                    }
                  : [],
              )}
          />
        )}
      </Loaded>
    </Card>
  );
}

export default function SchedulesPage() {
  const { t } = useTranslation();
  return (
    <Page title={t('schedules.title')} description={t('schedules.lead')}>
      <Loaded query={useRead('listSchedules', {})}>
        {(schedules) => (
          <>
            <TypesCard schedules={schedules} />
            <TemplatesCard schedules={schedules} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
