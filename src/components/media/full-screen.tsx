import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui/button';
import { Header } from '../ui/header';
import { Overlay } from '../ui/overlay';
import { Screen } from '../ui/screen';

interface FullScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'footer' | 'className' | 'children'
> {
  title: string;
  subtitle?: string;
  right?: ReactNode;
  onClose: () => void;
}

/** Covers the screen and keeps every touch: nothing in it scrolls, and no swipe leads back. */
export function FullScreen({ title, subtitle, right, onClose, ...screen }: FullScreenProps) {
  const { t } = useTranslation();
  const close = <IconButton icon="close" label={t('common.close')} onPress={onClose} />;
  return (
    <Overlay label={title} onClose={onClose}>
      <Screen
        scroll={false}
        header={<Header title={title} subtitle={subtitle} left={close} right={right} />}
        {...screen}
      />
    </Overlay>
  );
}
