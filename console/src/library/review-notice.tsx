import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/notice';

export function ReviewNotice() {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={t('library.review.title')}>
      {t('library.review.message')}
    </Notice>
  );
}
