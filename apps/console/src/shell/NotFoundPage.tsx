import { mdiMapMarkerQuestionOutline } from '@mdi/js';
import { MessagePage } from '../components/MessagePage';

export function NotFoundPage() {
  return (
    <MessagePage
      pageTitle="Page not found"
      icon={mdiMapMarkerQuestionOutline}
      title="There is no page at this address"
      description="If you followed a link, check that all of it was copied."
    />
  );
}
