import type { Finding } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { formatList, formatMinutes, formatReference } from '../lib/format';
import { i18n } from '../lib/i18n';
import type { ListLink } from '../reports/list-links';
import { ButtonLink } from '../ui/button';
import { IconBadge } from '../ui/icon';
import { kindIcons } from '../ui/looks';

export const checkIcons = {
  dayworkHours: kindIcons.daywork,
  uncheckedPlant: kindIcons.assetCheck,
  missedBriefing: kindIcons.briefing,
};

const linksTo = (kind: 'daywork' | 'briefing', records: { id: string; reference: number }[]) =>
  records.map(({ id, reference }) => ({
    label: formatReference(kind, reference),
    to: `/records/${id}`,
  }));

function describe(finding: Finding, list: ListLink) {
  const { t } = i18n;
  const { day } = finding;
  const shifts = { label: t('checks.shifts'), to: list('timesheets', { week: day, day }) };
  switch (finding.check) {
    case 'dayworkHours':
      return {
        title: t('checks.dayworkHours.title'),
        detail: t('checks.dayworkHours.found', {
          charged: formatMinutes(finding.chargedMinutes),
          clocked: formatMinutes(finding.clockedMinutes),
        }),
        evidence: [...linksTo('daywork', finding.dayworks), shifts],
      };
    case 'uncheckedPlant':
      return {
        title: t('checks.uncheckedPlant.title'),
        detail: t('checks.uncheckedPlant.found', {
          ...finding.asset,
          charged: formatMinutes(finding.chargedMinutes),
        }),
        evidence: [
          ...linksTo('daywork', finding.dayworks),
          {
            label: t('checks.itsChecks'),
            to: list('records', { kind: 'assetCheck', search: finding.asset.tag }),
          },
        ],
      };
    case 'missedBriefing':
      return {
        title: t('checks.missedBriefing.title'),
        detail: t('checks.missedBriefing.found', {
          names: formatList(finding.people.map(({ name }) => name)),
          topics: formatList(
            new Set(finding.briefings.map(({ title }) => `“${title}”`)),
            'disjunction',
          ),
        }),
        evidence: [...linksTo('briefing', finding.briefings), shifts],
      };
  }
}

export function FindingRow({ finding, list }: { finding: Finding; list: ListLink }) {
  const { t } = useTranslation();
  const { title, detail, evidence } = describe(finding, list);
  return (
    <li className="flex flex-wrap items-center gap-3 px-5 py-3.5">
      <IconBadge icon={checkIcons[finding.check]} tone="warning" />
      <div className="min-w-0 flex-1 basis-72">
        <h3 className="font-semibold">{title}</h3>
        <p className="text-muted-foreground">{detail}</p>
      </div>
      <div role="group" aria-label={t('checks.evidence')} className="flex flex-wrap gap-2">
        {evidence.map(({ label, to }) => (
          <ButtonLink key={to} to={to}>
            {label}
          </ButtonLink>
        ))}
      </div>
    </li>
  );
}
