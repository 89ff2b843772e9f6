import type { PackProgress } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { CopyBox } from '../ui/copy-box';
import { Notice } from '../ui/notice';
import { Progress } from '../ui/progress';

function Outcome({ progress }: { progress: PackProgress }) {
  const { t } = useTranslation();
  if (progress.stage === 'stopped') {
    return (
      <Notice tone="destructive" title={t('pack.stopped.title')}>
        {t('pack.stopped.message')}
      </Notice>
    );
  }
  if (progress.stage !== 'sent') return null;
  return (
    <>
      <Notice tone="success" title={t('pack.sent.title')}>
        {t('pack.sent.message')}
      </Notice>
      <CopyBox label={t('pack.sent.fingerprint')} text={progress.manifestHash} />
      {progress.filesMissing > 0 && (
        <Notice tone="warning">{t('pack.sent.missing', { count: progress.filesMissing })}</Notice>
      )}
    </>
  );
}

function Packing({ done, total }: { done: number; total?: number }) {
  const { t } = useTranslation();
  const step = total === undefined ? 'starting' : done < total ? 'packing' : 'finishing';
  return (
    <div className="space-y-3">
      <p className="font-semibold">{t(`pack.progress.${step}`, { done, total })}</p>
      {/* The journal and the manifest are one step more. */}
      <Progress label={t('pack.progress.label')} fraction={done / ((total ?? 0) + 1)} />
      <p className="text-muted-foreground">{t('pack.progress.note')}</p>
    </div>
  );
}

export function PackProgressView({ progress }: { progress: PackProgress }) {
  return (
    <div>
      {progress.stage === 'unstarted' && <Packing done={0} />}
      {progress.stage === 'packing' && <Packing {...progress} />}
      <div aria-live="polite" className="space-y-4">
        <Outcome progress={progress} />
      </div>
    </div>
  );
}
