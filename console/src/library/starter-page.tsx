import { mdiPlus } from '@mdi/js';
import { moduleOfKind } from '@toeboard/domain';
import type { Starter } from '@toeboard/domain/admin';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';
import { useRead } from '../api/queries';
import { ModuleNotice } from '../organisation/module-notice';
import { BesidePreview } from '../templates/preview/phone-preview';
import { TemplateContents } from '../templates/template-contents';
import { Button, TextLink } from '../ui/button';
import { Card, Fact, Facts } from '../ui/card';
import { openDialog } from '../ui/dialog-host';
import { Tick } from '../ui/inputs';
import { Loaded, NotFound } from '../ui/loaded';
import { Page } from '../ui/page';
import { AddDialog } from './add-dialog';
import { setPicked, usePicks } from './picks';
import { ReviewNotice } from './review-notice';
import { AddedPill } from './starter-card';

function StarterView({ starter }: { starter: Starter }) {
  const { t } = useTranslation();
  const { key, kind, draft, copies, taggedAs } = starter;
  const picked = usePicks((picks) => picks.includes(key));
  return (
    <Page
      parent={{ to: '/templates/library', label: t('library.title') }}
      title={draft.title}
      description={starter.summary}
      pills={<AddedPill starter={starter} />}
      actions={
        <>
          <Tick
            className="mr-3"
            label={t('library.pick')}
            checked={picked}
            onChange={({ target }) => setPicked([key], target.checked)}
          />
          <Button
            variant="primary"
            icon={mdiPlus}
            onClick={() => openDialog(<AddDialog starters={[starter]} />)}
          >
            {t(copies.length > 0 ? 'library.addAgain' : 'library.addThis')}
          </Button>
        </>
      }
    >
      <ModuleNotice module={moduleOfKind[kind]} />
      <BesidePreview kind={kind} draft={draft}>
        <ReviewNotice />
        <Card title={t('library.about.title')}>
          <Facts>
            <Fact label={t('library.about.timing')}>{starter.timing}</Fact>
            <Fact label={t('library.about.review')}>{starter.review}</Fact>
            <Fact label={t('library.about.tagging')}>
              {taggedAs && t('library.about.tagged', { type: taggedAs })}
            </Fact>
            <Fact label={t('library.about.copies')}>
              {copies.length > 0 &&
                copies.map(({ id, title }) => (
                  <TextLink key={id} to={`/templates/${id}`} className="block w-fit">
                    {title.trim() || t('templates.untitled')}
                  </TextLink>
                ))}
            </Fact>
          </Facts>
        </Card>
        <TemplateContents draft={draft} />
      </BesidePreview>
    </Page>
  );
}

export default function StarterPage() {
  const { key } = useParams();
  return (
    <Loaded query={useRead('listStarters', {})}>
      {(starters) => {
        const starter = starters.find((each) => each.key === key);
        return starter ? <StarterView starter={starter} /> : <NotFound />;
      }}
    </Loaded>
  );
}
