import {
  mdiCalendarOutline,
  mdiCameraOutline,
  mdiCheckCircleOutline,
  mdiCrosshairsGps,
  mdiDraw,
  mdiFormatListBulleted,
  mdiNumeric,
  mdiSubdirectoryArrowRight,
  mdiText,
} from '@mdi/js';
import { canFail, joinDetails, type Field, type FieldType } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { Icon, IconBadge } from '../ui/icon';
import { Detail } from '../ui/table';
import { conditionWords, failingChoicesOf, nameOf, passRangeOf, rangeOf } from './field-words';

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

interface FieldSummaryProps {
  field: Field;
  number: number;
  /** The question that its condition names. */
  source?: Field;
}

export function FieldSummary({ field, number, source }: FieldSummaryProps) {
  const { t } = useTranslation();
  const answers = failingChoicesOf(field)
    .map(({ label }) => label)
    .join(', ');
  return (
    <span className="flex min-w-0 items-center gap-3">
      <IconBadge icon={fieldIcons[field.type]} className="hidden sm:grid" />
      <span className="min-w-0 font-semibold">
        <span className="tabular-nums text-muted-foreground">{number}.</span> {nameOf(field)}
        <Detail>
          {joinDetails(
            t(`templates.fieldType.${field.type}`),
            field.required && t('common.required'),
            field.multiple && t('templates.multiple'),
            field.withTime && t('templates.withTime'),
            rangeOf(field),
            passRangeOf(field),
            answers && t('templates.failsOn', { answers }),
            canFail(field) && field.critical && t('templates.critical'),
          )}
        </Detail>
        {field.showIf && source && (
          <span className="flex gap-1 text-detail font-medium text-primary">
            <Icon icon={mdiSubdirectoryArrowRight} className="size-4" />
            {conditionWords(field.showIf, source)}
          </span>
        )}
      </span>
    </span>
  );
}
