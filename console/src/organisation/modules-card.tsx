import { moduleSchema, type Module } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { toggled } from '../lib/lists';
import { useSavedChoices } from '../lib/use-saved-choices';
import { sectionIcons } from '../shell/sections';
import { Card } from '../ui/card';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { openDialog } from '../ui/dialog-host';
import { IconBadge } from '../ui/icon';
import { Switch } from '../ui/inputs';
import { kindIcons } from '../ui/looks';
import { Subject } from '../ui/table';

const icons: Record<Module, string> = {
  forms: kindIcons.inspection,
  briefings: kindIcons.briefing,
  diary: kindIcons.diary,
  daywork: kindIcons.daywork,
  assets: kindIcons.assetCheck,
  defects: kindIcons.defect,
  clock: kindIcons.clock,
  documents: sectionIcons.documents,
};

const saveModules = (modules: Module[]) => call('setModules', { body: { modules } });

async function turnOff(module: Module) {
  const { modules } = await call('getOrganisation', {});
  await saveModules(toggled(modules, module, false));
}

function TurnOffDialog({ module }: { module: Module }) {
  const { t } = useTranslation();
  const name = t(`organisation.module.${module}`);
  return (
    <ConfirmDialog
      icon={icons[module]}
      tone="destructive"
      title={t('organisation.turnOff.title', { name })}
      description={t('organisation.turnOff.message')}
      confirmLabel={t('organisation.turnOff.confirm')}
      action={() => turnOff(module)}
      done={t('organisation.turnOff.done', { name })}
    />
  );
}

export function ModulesCard({ saved }: { saved: Module[] }) {
  const { t } = useTranslation();
  const [modules, toggle] = useSavedChoices(saved, saveModules);
  return (
    <Card flush title={t('organisation.modules')} description={t('organisation.modulesLead')}>
      <ul className="divide-y">
        {moduleSchema.options.map((module) => (
          <li key={module} className="flex items-center justify-between gap-4 px-5 py-3">
            <Subject
              picture={
                <IconBadge
                  icon={icons[module]}
                  tone={modules.includes(module) ? 'primary' : 'neutral'}
                />
              }
              title={t(`organisation.module.${module}`)}
              detail={t(`organisation.moduleHint.${module}`)}
            />
            <Switch
              aria-label={t(`organisation.module.${module}`)}
              checked={modules.includes(module)}
              onCheckedChange={(on) =>
                on ? toggle(module, on) : openDialog(<TurnOffDialog module={module} />)
              }
            />
          </li>
        ))}
      </ul>
    </Card>
  );
}
