import type { UseQueryResult } from '@tanstack/react-query';
import { joinDetails } from '@toeboard/domain';
import type { Signings } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { toggled } from '../lib/lists';
import { Tick } from '../ui/inputs';
import { Loaded } from '../ui/loaded';
import { useVisitWords } from './use-visit-words';

interface SigningTicksProps {
  query: UseQueryResult<Signings>;
  /** What a tick does. */
  effect: string;
  ticked: string[];
  onChange: (ticked: string[]) => void;
}

/** Asks which signatures are a person's, where the records do not say. */
export function SigningTicks({ query, effect, ticked, onChange }: SigningTicksProps) {
  const { t } = useTranslation();
  const wordsFor = useVisitWords();
  const optionsOf = ({ questions, visits }: Signings) => [
    ...questions.map(({ id, template, section, label, records: count }) => ({
      id,
      label,
      hint: joinDetails(template, section, t('privacy.signings.records', { count })),
    })),
    ...visits.map((visit) => ({
      id: visit.id,
      label: t(visit.kind === 'daywork' ? 'privacy.signings.client' : 'privacy.signings.visitor'),
      hint: wordsFor(visit),
    })),
  ];
  return (
    <Loaded query={query}>
      {(signings) =>
        optionsOf(signings).length > 0 && (
          <fieldset className="min-w-0">
            <legend className="font-semibold">{t('privacy.signings.title')}</legend>
            <p className="mb-2 text-muted-foreground">
              {t('privacy.signings.lead')} {effect}
            </p>
            <div className="divide-y rounded-xl border">
              {optionsOf(signings).map(({ id, ...words }) => (
                <Tick
                  {...words}
                  key={id}
                  className="px-4 py-1.5"
                  checked={ticked.includes(id)}
                  onChange={({ target }) => onChange(toggled(ticked, id, target.checked))}
                />
              ))}
            </div>
          </fieldset>
        )
      }
    </Loaded>
  );
}
