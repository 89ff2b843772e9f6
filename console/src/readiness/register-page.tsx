import { joinDetails } from '@toeboard/domain';
import './register.css';
import { mdiPrinterOutline, mdiTrayArrowDown } from '@mdi/js';
import {
  queryString,
  registerQuerySchema,
  type CheckRegister,
  type RegisterQuery,
} from '@toeboard/domain/admin';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { readOf } from '../api/queries';
import { AssetStatusPill } from '../assets/retirement';
import { useSite } from '../auth/use-session';
import { download } from '../exports/downloads';
import { formatDays } from '../lib/format';
import { useFilters } from '../lib/use-filters';
import { useIdParam } from '../lib/use-id-param';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { DaysFilter } from '../ui/days-filter';
import { NothingHere } from '../ui/listing';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { CoverCalendar } from './cover-calendar';
import { DuePill, validityWords } from './looks';
import { RegisterEntries } from './register-entries';
import { StatusCard } from './status-card';

interface RegisterProps {
  register: CheckRegister;
  period: RegisterQuery;
  onPeriod: (period: RegisterQuery) => void;
}

function Register({
  register: { asset, from, to, days, entries },
  period,
  onPeriod,
}: RegisterProps) {
  const { t } = useTranslation();
  const site = useSite(asset.projectId);
  const { dueness } = asset.readiness;
  const title = t('readiness.register.title');
  const count = days.filter(({ cover }) => cover === 'uncovered').length;
  const pdfUrl = `/assets/${asset.id}/register.pdf?${queryString({ from, to })}`;
  return (
    <Page
      parent={{ to: '/readiness', label: t('readiness.title') }}
      title={asset.name}
      description={joinDetails(title, asset.tag, site.name)}
      pills={
        <>
          <AssetStatusPill asset={asset} />
          {dueness && <DuePill dueness={dueness} />}
        </>
      }
      actions={
        <>
          <DaysFilter value={period} onChange={onPeriod} />
          <Button
            icon={mdiTrayArrowDown}
            onClick={() => void download(pdfUrl, t('exports.as.pdf', { name: title }))}
          >
            {t('exports.pdf')}
          </Button>
          <Button icon={mdiPrinterOutline} onClick={() => print()}>
            {t('readiness.register.print')}
          </Button>
        </>
      }
    >
      <div className="space-y-5 print:mt-5">
        <StatusCard asset={asset} />
        <Card
          flush
          title={t('readiness.register.days')}
          description={joinDetails(
            formatDays({ from: days[0]?.day ?? from, to }),
            validityWords(dueness?.validDays),
            (dueness !== null || count > 0) && t('readiness.register.summary', { count }),
          )}
        >
          {days.length > 0 ? (
            <CoverCalendar days={days} />
          ) : (
            <NothingHere>{t('readiness.register.before')}</NothingHere>
          )}
        </Card>
        <RegisterEntries entries={entries} projectId={asset.projectId} />
      </div>
    </Page>
  );
}

export default function RegisterPage() {
  const { values, set } = useFilters(registerQuerySchema);
  const query = useQuery({
    ...readOf('getCheckRegister', { params: { id: useIdParam() }, query: values }),
    placeholderData: keepPreviousData,
  });
  return (
    <div data-register className="space-y-5">
      <Loaded query={query}>
        {(register) => <Register register={register} period={values} onPeriod={set} />}
      </Loaded>
    </div>
  );
}
