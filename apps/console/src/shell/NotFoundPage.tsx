import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { MessagePage } from '../components/MessagePage';
import { useI18n } from '../hooks/useI18n';

export function NotFoundPage() {
  const { t } = useI18n();
  return (
    <MessagePage
      pageTitle={t('console.shell.notFound.pageTitle')}
      icon={mdiMapMarkerQuestionOutline}
      title={t('console.shell.notFound.title')}
      description={t('console.shell.notFound.description')}
    />
  );
}
