import { mdiTrayArrowUp } from '@mdi/js';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cn } from '../lib/cn';
import { Button, type ButtonProps } from './button';
import { IconBadge } from './icon';

interface Picking {
  accept?: string;
  multiple?: boolean;
  onFiles: (files: [File, ...File[]]) => void;
}

function deliver(list: FileList | null, onFiles: Picking['onFiles']) {
  const [first, ...others] = list ?? [];
  if (first) onFiles([first, ...others]);
}

export function FileButton({ accept, multiple, onFiles, ...button }: Picking & ButtonProps) {
  const input = useRef<HTMLInputElement>(null);
  return (
    <>
      <Button {...button} onClick={() => input.current?.click()} />
      <input
        hidden
        ref={input}
        type="file"
        accept={accept}
        multiple={multiple}
        onChange={({ target }) => {
          deliver(target.files, onFiles);
          // Otherwise choosing the same file again, once it is mended, would do nothing.
          target.value = '';
        }}
      />
    </>
  );
}

export function FileDrop({ hint, ...picking }: Picking & { hint: string }) {
  const { t } = useTranslation();
  const [over, setOver] = useState(false);
  const amount = picking.multiple ? 'many' : 'one';
  return (
    <div
      className={cn(
        'flex flex-col items-center gap-3 rounded-2xl border border-dashed border-input p-6 text-center',
        over && 'border-primary bg-primary-tint',
      )}
      onDragOver={(event) => {
        event.preventDefault();
        setOver(true);
      }}
      onDragLeave={() => setOver(false)}
      onDrop={(event) => {
        event.preventDefault();
        setOver(false);
        deliver(event.dataTransfer.files, picking.onFiles);
      }}
    >
      <IconBadge icon={mdiTrayArrowUp} className="size-11 rounded-full" />
      <div>
        <p className="font-semibold">{t(`common.files.${amount}.drop`)}</p>
        <p className="text-muted-foreground">{hint}</p>
      </div>
      <FileButton {...picking}>{t(`common.files.${amount}.choose`)}</FileButton>
    </div>
  );
}
