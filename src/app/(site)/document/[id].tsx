import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { DocumentScreen } from '~/components/documents/document-screen';
import { useDocuments } from '~/components/documents/use-documents';
import { NothingYet } from '~/components/form/nothing-yet';
import { Header } from '~/components/ui/header';
import { Screen } from '~/components/ui/screen';

export default function Document() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { items, status, reload } = useDocuments();
  const document = items.find((each) => each.id === id);
  if (document) return <DocumentScreen key={id} document={document} />;
  return (
    <Screen header={<Header title={t('documents.title')} />}>
      <NothingYet
        status={status}
        title={t('documents.viewer.goneTitle')}
        message={t('documents.viewer.goneMessage')}
        onReload={reload}
      />
    </Screen>
  );
}
