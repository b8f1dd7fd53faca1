import { Button, Notice } from '../../components';
import { DETAIL_STRINGS } from '../../constants/strings/inspectionDetail';
import { useSync } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';

export function UnsentNotice({ inspectionId }: { inspectionId: string }) {
  const navigation = useAppNavigation();
  const isFlagged = useSync((state) =>
    state.getPendingRecords().some(({ id, status }) => id === inspectionId && status === 'flagged'),
  );
  return (
    <Notice
      tone="warning"
      icon="email-off-outline"
      title={DETAIL_STRINGS.unsentTitle}
      message={isFlagged ? DETAIL_STRINGS.flaggedMessage : DETAIL_STRINGS.unsentMessage}
    >
      {isFlagged && (
        <Button
          variant="inline"
          trailingIcon="chevron-right"
          label={DETAIL_STRINGS.seeWhy}
          onPress={() => navigation.navigate('Sync')}
        />
      )}
    </Notice>
  );
}
