import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccess, useUser } from '~/providers/workspace';
import { Avatar } from '../ui/avatar';
import { Card } from '../ui/card';
import { Pill } from '../ui/pill';
import { Text } from '../ui/text';

export function ProfileCard() {
  const { t } = useTranslation();
  const { name, email, role, orgName } = useUser();
  const { grants } = useAccess();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Avatar large name={name} />
        <View className="flex-1">
          <Text variant="heading">{name}</Text>
          <Text tone="neutral">{orgName}</Text>
        </View>
      </View>
      <Text selectable>{email}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Pill icon="hard-hat" tone="primary" label={t(`terms.role.${role}`)} />
        {role === 'supervisor' &&
          grants.map((grant) => (
            <Pill key={grant} icon="check" tone="neutral" label={t(`me.grant.${grant}`)} />
          ))}
      </View>
    </Card>
  );
}
