import { severitySchema, weekOf, type Severity } from '@toeboard/domain';
import {
  ACTIVITY_WEEKS,
  daysOfAges,
  defectAgeSchema,
  FAILURE_DAYS,
  lastDays,
} from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { formatCount, formatDayAs } from '../lib/format';
import { Card } from '../ui/card';
import { NothingHere } from '../ui/listing';
import { ColumnChart, RowChart } from './charts';
import { formatBacklog, UNFIXED, type PartProps } from './figures';

const severityFills: Record<Severity, string> = {
  critical: 'bg-destructive',
  high: 'bg-accent',
  medium: 'bg-primary',
  low: 'bg-input',
};

const WORST_FIRST = severitySchema.options.toReversed();

export function DefectsCard({ dashboard: { defects, today }, list }: PartProps) {
  const { t } = useTranslation();
  if (!defects) return null;
  const groups = defectAgeSchema.options.map((age) => ({
    label: t(`dashboard.defects.age.${age}`),
    bars: WORST_FIRST.map((severity) => {
      const count =
        defects.open.find((cell) => cell.age === age && cell.severity === severity)?.count ?? 0;
      const figure = formatBacklog({ count });
      return {
        count,
        figure,
        name: `${t(`terms.severity.${severity}`)}, ${t(`dashboard.defects.age.${age}`)}: ${figure}`,
        to: list('defects', { status: UNFIXED, severity, ...daysOfAges(today)[age] }),
      };
    }),
  }));
  const series = WORST_FIRST.map((severity) => ({
    label: t(`terms.severity.${severity}`),
    fill: severityFills[severity],
  }));
  return (
    <Card title={t('dashboard.defects.title')} description={t('dashboard.defects.lead')}>
      {defects.open.some(({ count }) => count > 0) ? (
        <ColumnChart
          title={t('dashboard.defects.title')}
          series={series}
          groups={groups}
          height={260}
        />
      ) : (
        <NothingHere>{t('dashboard.defects.empty')}</NothingHere>
      )}
    </Card>
  );
}

export function QuestionsCard({ dashboard: { failingQuestions, today }, list }: PartProps) {
  const { t } = useTranslation();
  const rows = failingQuestions.map(({ templateId, key, label, templateTitle, count, outOf }) => {
    const figure = t('dashboard.questions.figure', { failed: count, outOf });
    return {
      label,
      detail: templateTitle,
      share: count / outOf,
      count,
      figure,
      name: `${label} ${templateTitle}: ${figure}`,
      to: list('records', { templateId, question: key, ...lastDays(FAILURE_DAYS, today) }),
    };
  });
  return (
    <Card
      title={t('dashboard.questions.title')}
      description={t('common.days.recent', { count: FAILURE_DAYS })}
    >
      {rows.length > 0 ? (
        <RowChart rows={rows} fill="bg-accent" />
      ) : (
        <NothingHere>{t('dashboard.questions.empty')}</NothingHere>
      )}
    </Card>
  );
}

export function ReviewCard({ dashboard: { awaitingReview }, list }: PartProps) {
  const { t } = useTranslation();
  const most = Math.max(...awaitingReview.map(({ count }) => count));
  const rows = awaitingReview
    .filter(({ count }) => count > 0)
    .toSorted((a, b) => b.count - a.count)
    .map(({ kind, count }) => {
      const [label, figure] = [t(`terms.kind.${kind}`), formatBacklog({ count })];
      return {
        label,
        count,
        figure,
        share: count / most,
        name: `${label}: ${figure}`,
        to: list('records', { status: 'submitted', kind }),
      };
    });
  return (
    <Card title={t('dashboard.review.title')} description={t('dashboard.review.lead')}>
      {rows.length > 0 ? (
        <RowChart rows={rows} fill="bg-primary" />
      ) : (
        <NothingHere>{t('dashboard.review.empty')}</NothingHere>
      )}
    </Card>
  );
}

const activityFills = { records: 'bg-primary', defects: 'bg-accent' };
const ACTIVITIES = ['records', 'defects'] as const;

export function ActivityCard({ dashboard: { activity, defects }, list }: PartProps) {
  const { t } = useTranslation();
  const shown = ACTIVITIES.filter((section) => defects || section === 'records');
  const weeksOf = (section: (typeof ACTIVITIES)[number]) =>
    activity.map((week) => {
      const [label, count] = [formatDayAs('short', week.monday), week[section]];
      const name = t(`dashboard.activity.${section}`, { count, week: label });
      const to = list(section, { ...weekOf(week.monday) });
      return { label, bars: [{ count, figure: formatCount(count), name, to }] };
    });
  return (
    <Card
      title={t('dashboard.activity.title')}
      description={t('dashboard.activity.lead', { weeks: ACTIVITY_WEEKS })}
    >
      {activity.some((week) => week.records + week.defects > 0) ? (
        shown.map((section) => (
          <ColumnChart
            key={section}
            fromEnd
            title={t(`${section}.title`)}
            series={[{ label: t(`${section}.title`), fill: activityFills[section] }]}
            groups={weeksOf(section)}
            height={120}
          />
        ))
      ) : (
        <NothingHere>{t('dashboard.activity.empty')}</NothingHere>
      )}
    </Card>
  );
}
