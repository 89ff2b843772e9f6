import { mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { i18n } from '../lib/i18n';
import { Button } from './button';
import { Input } from './inputs';
import { toast, toastFailure } from './toast';

export const copy = (text: string) =>
  void navigator.clipboard.writeText(text).then(() => toast(i18n.t('common.copied')), toastFailure);

export function CopyBox({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();

  return (
    <div className="flex flex-wrap gap-2">
      <Input
        readOnly
        aria-label={label}
        value={text}
        className="min-w-0 flex-1 basis-48 bg-muted/50 font-mono text-detail"
        onFocus={({ target }) => target.select()}
      />
      <Button icon={mdiContentCopy} onClick={() => copy(text)}>
        {t('common.copy')}
      </Button>
    </div>
  );
}
