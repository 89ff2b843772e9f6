import { mdiClose } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useRead } from '../api/queries';
import { cn } from '../lib/cn';
import { Button } from '../ui/button';
import { chipStyle } from '../ui/filters';
import { Icon } from '../ui/icon';

interface QuestionFilterProps {
  templateId: string;
  question: string;
  onClear: () => void;
}

/** Names the failed question that a link from the dashboard filters by. */
export function QuestionFilter({ templateId, question, onClear }: QuestionFilterProps) {
  const { t } = useTranslation();
  const { data } = useRead('getQuestion', { params: { id: templateId, key: question } });
  const label = data ? t('dashboard.questions.filter', data) : t('dashboard.questions.unnamed');
  return (
    <Button
      aria-pressed

      className={cn(chipStyle(true), 'pr-2')}
      onClick={onClear}
    >
      <span className="min-w-0">{label}</span>
      <Icon icon={mdiClose} className="size-4" />
    </Button>
  );
}
