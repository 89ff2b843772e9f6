import { captureRefusal, type CaptureKind } from '@toeboard/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { wordsForCode } from '~/lib/failure-words';
import { useAccess } from '~/providers/workspace';
import { EmptyState } from '../ui/empty-state';
import { Header } from '../ui/header';
import { Screen } from '../ui/screen';

/** A link can lead to a capture screen whose tile is hidden. */
export function IfPermitted({ kind, children }: { kind: CaptureKind; children: ReactNode }) {
  const { t } = useTranslation();
  const refusal = captureRefusal(useAccess(), kind);
  if (!refusal) return children;
  return (
    <Screen header={<Header title={t(`terms.kind.${kind}`)} />}>
      <EmptyState drawing="barrier" title={t('forms.notAllowed')} message={wordsForCode(refusal)} />
    </Screen>
  );
}
