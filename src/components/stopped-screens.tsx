import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { FailureCode } from '~/api/failure';
import { wordsForCode } from '~/lib/failure-words';
import { useAction } from '~/lib/hooks/use-action';
import { useSession } from '~/providers/session';
import { Theme } from './preferences/theme';
import { Button } from './ui/button';
import { ErrorState } from './ui/empty-state';
import { Notice } from './ui/notice';
import { Screen } from './ui/screen';

interface StoppedScreenProps {
  title: string;
  message: string;
  onRetry: () => Promise<void>;
}

function StoppedScreen({ title, message, onRetry }: StoppedScreenProps) {
  const { t } = useTranslation();
  const retry = useAction(onRetry);
  return (
    <Screen
      footer={
        <Button
          icon="refresh"
          label={t('common.tryAgain')}
          busy={retry.busy}
          onPress={() => retry.run()}
        />
      }
    >
      <ErrorState title={title} message={message} />
      <Notice title={t('common.keepApp.title')} message={t('common.keepApp.message')} />
    </Screen>
  );
}

/** It takes the place of the root layout, and so of its theme. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Theme>
      <StoppedScreen
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        onRetry={retry}
      />
    </Theme>
  );
}

export function UnreadableScreen({ code }: { code: FailureCode }) {
  const { t } = useTranslation();
  const session = useSession();
  return (
    <StoppedScreen
      title={t('common.cannotStart')}
      message={wordsForCode(code)}
      onRetry={session.start}
    />
  );
}
