import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Located } from '~/services/locate';
import { SettingsButton } from '../media/permission-notice';
import { Notice } from '../ui/notice';

export type NoLocationReason = Extract<Located, { position: null }>['reason'];

interface NoLocationNoticeProps {
  title: string;
  reason: NoLocationReason;
  children?: ReactNode;
}

/** For work that is saved all the same. */
export function NoLocationNotice({ title, reason, children }: NoLocationNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={title}
      message={t(`clock.noLocation.${reason}`)}
    >
      {reason !== 'noFix' && <SettingsButton />}
      {children}
    </Notice>
  );
}
