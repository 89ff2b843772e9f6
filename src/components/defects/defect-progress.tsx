import {
  defectActionsFor,
  defectStatusSchema,
  needsFixing,
  type DefectAction,
  type DefectStatus,
} from '@toeboard/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cn } from '~/lib/cn';
import { useAccess, useProject } from '~/providers/workspace';
import type { DefectView } from '~/services/defects/view';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

const stages = defectStatusSchema.options;

const stepFrom = {
  open: 'start',
  inProgress: 'resolve',
  resolved: 'close',
  closed: 'reopen',
} as const satisfies Record<DefectStatus, DefectAction>;

/** How far a defect has got, and whose move it is. */
export function DefectProgress({ defect }: { defect: DefectView }) {
  const { t } = useTranslation();
  const { roster } = useProject();
  const access = useAccess();
  const reached = stages.indexOf(defect.status);
  const unattended =
    needsFixing(defect.status) && !roster.some(({ id }) => id === defect.assigneeId);
  const step = unattended ? 'assign' : stepFrom[defect.status];
  const whose = defectActionsFor(access, defect).includes(step) ? 'yours' : 'others';
  const name = defect.assigneeName;

  return (
    <Card>
      <View aria-hidden className="flex-row gap-1">
        {stages.map((stage, index) => (
          <View key={stage} className="shrink grow gap-1.5">
            <View
              className={cn('h-1.5 rounded-full', index <= reached ? 'bg-primary' : 'bg-border')}
            />
            <Text
              variant="detail"
              maxScale={1}
              className={cn('text-center', index === reached && 'font-bold text-primary')}
            >
              {t(`terms.status.${stage}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text>
        {unattended && name ? `${t('defects.next.assigneeLeft', { name })} ` : ''}
        {t(`defects.next.${whose}.${step}`, { name })}
      </Text>
    </Card>
  );
}
