import { mdiContentCopy } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Input } from './inputs';
import { toast, toastFailure } from './toast';

export function CopyBox({ label, text }: { label: string; text: string }) {
  const { t } = useTranslation();
  const copy = () =>
    navigator.clipboard.writeText(text).then(() => toast(t('common.copied')), toastFailure);
  return (
    <div className="flex gap-2">
      <Input
        readOnly
        aria-label={label}
        value={text}
        className="bg-muted/50 font-mono text-[13px]"
        onFocus={({ target }) => target.select()}
      />
      <Button icon={mdiContentCopy} onClick={() => void copy()}>
        {t('common.copy')}
      </Button>
    </div>
  );
}
