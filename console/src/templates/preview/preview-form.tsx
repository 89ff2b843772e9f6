import {
  joinDetails,
  scoreOf,
  sectionsOf,
  shownFields,
  type Answer,
  type Answers,
  type Field,
} from '@toeboard/domain';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PreviewField } from './preview-field';

/** The questions, which can be answered to try out their conditions and the score. */
export function PreviewForm({ fields, selected }: { fields: Field[]; selected?: string | null }) {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<Answers>({});
  const onAnswer = useCallback(
    (key: string, answer: Answer) => setAnswers((given) => ({ ...given, [key]: answer })),
    [],
  );
  const shown = new Set(shownFields(fields, answers));
  const score = scoreOf(fields, answers);
  const standing = joinDetails(
    score && t('records.score', { percent: score.percent }),
    shown.size < fields.length &&
      t('builder.preview.hiddenCount', { count: fields.length - shown.size }),
  );

  return (
    <>
      {sectionsOf(fields).flatMap((section) => {
        const drawn = section.fields.filter((field) => shown.has(field) || field.key === selected);
        return [
          section.title && drawn.length > 0 && (
            <p
              key={`${section.key} heading`}
              className="mx-4 mt-3 rounded-xl bg-primary-tint px-3 py-2 font-bold text-primary"
            >
              {section.title}
            </p>
          ),
          ...drawn.map((field) => (
            <PreviewField
              key={field.key}
              field={field}
              answer={answers[field.key]}
              selected={field.key === selected}
              hidden={!shown.has(field)}
              onAnswer={onAnswer}
            />
          )),
        ];
      })}
      <p
        aria-live="polite"
        className="sticky -bottom-1 bg-muted px-4 py-1.5 text-center text-xs font-medium text-muted-foreground empty:hidden"
      >
        {standing}
      </p>
    </>
  );
}
