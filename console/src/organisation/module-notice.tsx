import type { Module } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '../auth/use-session';
import { Notice } from '../ui/notice';

export function ModuleNotice({ module }: { module: Module }) {
  const { t } = useTranslation();
  if (useSession().user.modules.includes(module)) return null;
  return (
    <Notice tone="warning">
      {t('organisation.moduleOff', { name: t(`terms.module.${module}`) })}
    </Notice>
  );
}
