import { moduleSchema, type Module } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { call } from '../api/client';
import { toggled } from '../lib/lists';
import { useSavedChoices } from '../lib/use-saved-choices';
import { sectionIcons } from '../shell/sections';
import { Card } from '../ui/card';
import { ConfirmDialog } from '../ui/confirm-dialog';
import { openDialog } from '../ui/dialog-host';
import { kindIcons } from '../ui/looks';
import { SwitchRow } from '../ui/switch-row';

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
  const name = t(`terms.module.${module}`);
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
          <SwitchRow
            key={module}
            icon={icons[module]}
            label={t(`terms.module.${module}`)}
            hint={t(`organisation.moduleHint.${module}`)}
            checked={modules.includes(module)}
            onChange={(on) =>
              on ? toggle(module, on) : openDialog(<TurnOffDialog module={module} />)
            }
          />
        ))}
      </ul>
    </Card>
  );
}
