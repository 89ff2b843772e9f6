import { mdiCheck } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSession } from '../auth/use-session';
import { InviteDialog } from '../people/invite-dialog';
import { ProjectDialog } from '../projects/project-dialog';
import { sectionIcons } from '../shell/sections';
import { Button, ButtonLink } from '../ui/button';
import { Card } from '../ui/card';
import { CopyBox } from '../ui/copy-box';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { Loaded } from '../ui/loaded';
import { Page } from '../ui/page';
import { Pill } from '../ui/pill';
import { Progress } from '../ui/progress';
import { Subject } from '../ui/table';
import { useFirstSteps } from './use-first-steps';

const STEPS = ['projects', 'people', 'templates', 'devices'] as const;
const EXTRAS = ['assets', 'documents', 'organisation'] as const;

const dialogs = {
  projects: <ProjectDialog />,
  people: <InviteDialog />,
};

function Step({
  step,
  done,
  next,
}: {
  step: (typeof STEPS)[number];
  done: boolean;
  next: boolean;
}) {
  const { t } = useTranslation();
  return (
    <li className="flex flex-wrap items-center gap-4 p-5">
      <IconBadge
        icon={sectionIcons[step]}
        tone={next ? 'accent' : 'primary'}
        className="size-11 rounded-xl"
      />
      <div className="min-w-0 flex-1 basis-64">
        <h3 className="text-base font-semibold">{t(`firstSteps.${step}.title`)}</h3>
        <p className="text-muted-foreground">{t(`firstSteps.${step}.message`)}</p>
      </div>
      {done && (
        <Pill icon={mdiCheck} tone="success">
          {t('common.done')}
        </Pill>
      )}
      {step === 'devices' ? (
        <div className="w-[27em] max-w-full">
          <CopyBox label={t('firstSteps.devices.address')} text={location.origin} />
        </div>
      ) : step === 'templates' ? (
        <ButtonLink
          to="/templates/library"
          variant={next ? 'primary' : 'outline'}
          className="sm:min-w-44"
        >
          {t('library.open')}
        </ButtonLink>
      ) : (
        <Button
          variant={next ? 'primary' : 'outline'}
          className="sm:min-w-44"
          onClick={() => openDialog(dialogs[step])}
        >
          {t(`${step}.add`)}
        </Button>
      )}
    </li>
  );
}

export default function FirstStepsPage() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { query, left } = useFirstSteps();
  const progress = t('firstSteps.progress', { done: STEPS.length - left, total: STEPS.length });
  return (
    <Page title={t('firstSteps.title')} description={t('firstSteps.lead', { name: user.orgName })}>
      <Loaded query={query}>
        {(done) => (
          <Card
            flush
            title={progress}
            action={
              <div className="w-48">
                <Progress label={progress} fraction={1 - left / STEPS.length} />
              </div>
            }
          >
            <ol className="divide-y">
              {STEPS.map((step) => (
                <Step
                  key={step}
                  step={step}
                  done={done[step]}
                  next={step === STEPS.find((each) => !done[each])}
                />
              ))}
            </ol>
          </Card>
        )}
      </Loaded>
      <h2 className="-mb-2 mt-2 text-base font-semibold text-primary">{t('firstSteps.extras')}</h2>
      <ul className="grid grid-cols-1 gap-3 lg:grid-cols-3">
        {EXTRAS.map((extra) => (
          <li key={extra} className="relative rounded-2xl border p-4 hover:bg-primary-tint/60">
            <Subject
              to={`/${extra}`}
              picture={<IconBadge icon={sectionIcons[extra]} />}
              title={t(`firstSteps.${extra}.title`)}
              detail={t(`firstSteps.${extra}.message`)}
            />
          </li>
        ))}
      </ul>
    </Page>
  );
}
