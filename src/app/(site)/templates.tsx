import { useLocalSearchParams } from 'expo-router';
import { IfPermitted } from '~/components/form/if-permitted';
import { TemplatePicker } from '~/components/form/template-picker';

export default function Templates() {
  const purpose = useLocalSearchParams().for === 'briefing' ? 'briefing' : 'form';
  return (
    <IfPermitted kind={purpose}>
      <TemplatePicker purpose={purpose} />
    </IfPermitted>
  );
}
