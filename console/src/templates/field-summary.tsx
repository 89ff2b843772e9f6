import {
  mdiCalendarOutline,
  mdiCameraOutline,
  mdiCheckCircleOutline,
  mdiCrosshairsGps,
  mdiDraw,
  mdiFormatListBulleted,
  mdiNumeric,
  mdiText,
} from '@mdi/js';
import type { Field, FieldType } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../lib/format';
import { IconBadge } from '../ui/icon';
import { Detail } from '../ui/table';
import { failingChoicesOf, rangeOf } from './field-words';

export const fieldIcons: Record<FieldType, string> = {
  text: mdiText,
  number: mdiNumeric,
  yesNoNa: mdiCheckCircleOutline,
  choice: mdiFormatListBulleted,
  date: mdiCalendarOutline,
  photo: mdiCameraOutline,
  signature: mdiDraw,
  location: mdiCrosshairsGps,
};

export function FieldSummary({ field, number }: { field: Field; number: number }) {
  const { t } = useTranslation();
  const answers = failingChoicesOf(field)
    .map(({ label }) => label)
    .join(', ');
  return (
    <span className="flex min-w-0 items-center gap-3">
      <IconBadge icon={fieldIcons[field.type]} />
      <span className="min-w-0 font-semibold">
        <span className="tabular-nums text-muted-foreground">{number}.</span>{' '}
        {field.label.trim() || t('builder.newQuestion')}
        <Detail>
          {joinDetails(
            t(`templates.fieldType.${field.type}`),
            field.required && t('common.required'),
            rangeOf(field),
            answers && t('templates.failsOn', { answers }),
          )}
        </Detail>
      </span>
    </span>
  );
}
