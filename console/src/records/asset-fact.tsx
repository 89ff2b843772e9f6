import type { RecordDetail } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useSession } from '../auth/use-session';
import { TextLink } from '../ui/button';
import { Fact } from '../ui/card';
import { Detail } from '../ui/table';

export function AssetFact({ asset }: Pick<RecordDetail, 'asset'>) {
  const { t } = useTranslation();
  const { admin } = useSession().user;
  return (
    asset && (
      <Fact label={t('common.asset')}>
        <TextLink to={`/${admin ? 'assets' : 'readiness'}/${asset.id}`}>{asset.name}</TextLink>
        <Detail>{asset.tag}</Detail>
      </Fact>
    )
  );
}
