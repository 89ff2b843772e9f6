import {
  joinDetails,
  startableTemplates,
  type Template,
  type TemplateKind,
} from '@toeboard/domain';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useOutboxItems } from '~/lib/hooks/use-outbox';
import { useProject, useWorkspace } from '~/providers/workspace';
import { matcherFor } from '~/services/records/filters';
import { kindIcons } from '../kind-icons';
import { statusLooks } from '../pills';
import { DuePill } from '../readiness/looks';
import { useScheduled } from '../readiness/use-scheduled';
import { Header } from '../ui/header';
import { List } from '../ui/list';
import { ListRow } from '../ui/list-row';
import { Pill } from '../ui/pill';
import { Screen } from '../ui/screen';
import { SearchField } from '../ui/search-field';
import { NothingYet } from './nothing-yet';
import { NoMatch } from './pick-sheet';
import { useStartRecord } from './use-start-record';

const kindsOfPurpose = {
  form: ['inspection', 'form'],
  briefing: ['briefing'],
} satisfies Record<string, TemplateKind[]>;

const SPOKEN_WORDS_A_MINUTE = 120;

const minutesToRead = ({ content }: Template) =>
  Math.ceil((content ?? '').split(/\s+/).length / SPOKEN_WORDS_A_MINUTE);

export function TemplatePicker({ purpose }: { purpose: keyof typeof kindsOfPurpose }) {
  const { t } = useTranslation();
  const { cache } = useWorkspace();
  const project = useProject();
  const { items, status } = useStore(cache.templates.watch());
  const templates = useMemo(
    () => startableTemplates(items, kindsOfPurpose[purpose]),
    [items, purpose],
  );
  const draftedIds = [...useOutboxItems().values()].flatMap(({ draft, projectId }) =>
    projectId === project.id && draft?.type === 'record' ? [draft.value.templateId] : [],
  );
  const scheduled = useScheduled();
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const { start, dialog } = useStartRecord();
  const header = <Header title={t(`forms.picker.${purpose}.title`)} />;

  function renderTemplate({ item: template }: { item: Template }) {
    const { id, kind, title, fields } = template;
    const drafts = draftedIds.filter((drafted) => drafted === id).length;
    const dueness = scheduled.find((work) => work.template.id === id)?.dueness;
    const detail =
      kind === 'briefing'
        ? t('forms.picker.readingTime', { minutes: minutesToRead(template) })
        : joinDetails(
            t(`terms.kind.${kind}`),
            t('forms.picker.questions', { count: fields.length }),
          );
    return (
      <ListRow
        card
        icon={kindIcons[kind]}
        title={title}
        detail={detail}
        onPress={() => start({ from: template })}
      >
        {(dueness || drafts > 0) && (
          <>
            {dueness && <DuePill dueness={dueness} />}
            {drafts > 0 && (
              <Pill {...statusLooks.draft} label={t('forms.picker.drafts', { count: drafts })} />
            )}
          </>
        )}
      </ListRow>
    );
  }

  if (templates.length === 0) {
    return (
      <Screen header={header}>
        <NothingYet
          status={status}
          title={t(`forms.picker.${purpose}.empty`)}
          message={t('forms.picker.emptyMessage')}
          onReload={cache.templates.reload}
        />
      </Screen>
    );
  }
  return (
    <Screen scroll={false} header={header}>
      <View className="px-5 py-1">
        <SearchField
          label={t(`forms.picker.${purpose}.search`)}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <List
        data={templates.filter(({ title, kind }) => matches(title, t(`terms.kind.${kind}`)))}
        keyExtractor={({ id }) => id}
        renderItem={renderTemplate}
        ListEmptyComponent={NoMatch}
      />
      {dialog}
    </Screen>
  );
}
