import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { DetailsCard } from './details-card';
import { LogoCard } from './logo-card';
import { ModulesCard } from './modules-card';

export default function OrganisationPage() {
  const { t } = useTranslation();
  const query = useRead('getOrganisation', {});
  return (
    <Page title={t('organisation.title')} description={t('organisation.lead')}>
      <Loaded query={query}>
        {({ name, address, logo, modules }) => (
          <div className="grid grid-cols-1 items-start gap-5 lg:grid-cols-2">
            <div className="space-y-5">
              <DetailsCard name={name} address={address} />
              <LogoCard logo={logo} />
            </div>
            <ModulesCard saved={modules} />
          </div>
        )}
      </Loaded>
    </Page>
  );
}
