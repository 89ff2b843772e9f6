import { limits, megabytes } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { TABLE_FILES } from '../imports/snapshot';
import { Button } from '../ui/button';
import { Card, Fact, Facts } from '../ui/card';
import { Field } from '../ui/field';
import { FileDrop } from '../ui/file-drop';
import { Textarea } from '../ui/inputs';

interface SourceChooserProps {
  list: string;
  onType: (list: string) => void;
  onList: () => void;
  onFile: (file: File) => void;
}

export function SourceChooser({ list, onType, onList, onFile }: SourceChooserProps) {
  const { t } = useTranslation();
  return (
    <div className="grid grid-cols-1 items-start gap-5 lg:grid-cols-2">
      <Card title={t('templateImports.paste.title')} description={t('templateImports.paste.lead')}>
        <Field label={t('templateImports.paste.label')} hint={t('templateImports.paste.hint')}>
          {(ties) => (
            <Textarea
              {...ties}
              rows={14}
              placeholder={t('templateImports.paste.example')}
              value={list}
              onChange={({ target }) => onType(target.value)}
            />
          )}
        </Field>
        <Button variant="primary" disabled={!list.trim()} onClick={onList}>
          {t('templateImports.paste.confirm')}
        </Button>
      </Card>
      <div className="space-y-5">
        <FileDrop
          accept={TABLE_FILES}
          onFiles={([file]) => onFile(file)}
          hint={t('templateImports.fileHint', {
            questions: limits.templateFields,
            size: megabytes(limits.importBytes),
          })}
        />
        <Card title={t('templateImports.needs.title')}>
          <Facts>
            {(['checklist', 'xlsform'] as const).map((format) => (
              <Fact key={format} label={t(`templateImports.format.${format}`)}>
                {t(`templateImports.needs.${format}`)}
              </Fact>
            ))}
          </Facts>
        </Card>
      </div>
    </div>
  );
}
