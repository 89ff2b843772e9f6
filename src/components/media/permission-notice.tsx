import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '~/providers/device';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { toast } from '../ui/toast';

const icons = {
  photos: 'camera-off-outline',
  scanning: 'camera-off-outline',
  location: 'map-marker-off-outline',
} as const;

export function SettingsButton() {
  const { t } = useTranslation();
  const { system } = useDevice();
  return (
    <Button
      variant="outline"
      size="small"
      icon="cog-outline"
      label={t('forms.denied.openSettings')}
      onPress={() => void system.openSettings().catch(toast.failure)}
    />
  );
}

interface PermissionNoticeProps {
  neededFor: keyof typeof icons;
  children?: ReactNode;
}

/** Says what a denied permission is for, and leads to where it can be given. */
export function PermissionNotice({ neededFor, children }: PermissionNoticeProps) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      icon={icons[neededFor]}
      title={t(`forms.denied.${neededFor}.title`)}
      message={t(`forms.denied.${neededFor}.message`)}
    >
      <SettingsButton />
      {children}
    </Notice>
  );
}
