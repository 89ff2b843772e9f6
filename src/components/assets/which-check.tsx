import type { Asset, Template } from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { kindIcons } from '../kind-icons';
import { Button } from '../ui/button';
import { Dialog } from '../ui/dialog';
import { nameAndTag } from './use-assets';

interface WhichCheckProps {
  asset: Asset;
  checks: Template[];
  onChoose: (asset: Asset, check: Template) => void;
  onCancel: () => void;
}

/** For an asset whose type has several checks, or none. */
export function WhichCheck({ asset, checks, onChoose, onCancel }: WhichCheckProps) {
  const { t } = useTranslation();
  const situation = checks.length > 0 ? 'severalChecks' : 'noCheck';
  return (
    <Dialog
      open
      icon={kindIcons.assetCheck}
      tone={situation === 'noCheck' ? 'warning' : 'primary'}
      title={t(`assets.${situation}.title`)}
      message={t(`assets.${situation}.message`, { asset: nameAndTag(asset), type: asset.type })}
      cancelLabel={t('common.close')}
      onCancel={onCancel}
    >
      {checks.map((check) => (
        <Button key={check.id} label={check.title} onPress={() => onChoose(asset, check)} />
      ))}
    </Dialog>
  );
}
