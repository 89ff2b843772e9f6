import { useTranslation } from 'react-i18next';
import { titleOf } from '~/lib/format';
import type { Subject } from '~/models/outbox';
import { Button, widths, type ButtonProps } from '../ui/button';

/** An action on one item of the sync log. It is spoken with the item's title. */
export function ItemButton({ item, ...button }: ButtonProps & { item: Subject }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      size="small"
      aria-label={t('sync.log.actionOn', { action: button.label, title: titleOf(item) })}
      className={widths.half}
      {...button}
    />
  );
}
