import { joinDetails, ListRow } from '../../components';
import { useI18n, useWorkOrders } from '../../hooks';
import { createOpenDraftAction, useAppNavigation } from '../../navigation/routes';
import { getFormDraftTitle } from '../../store/formDraftsStore';
import type { FormDraft } from '../../store/formDraftsState';

export function FormDraftRow({ draft }: { draft: FormDraft }) {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const title = useWorkOrders((state) => getFormDraftTitle(draft, state));
  const photoCount = draft.values.photoIds?.length ?? 0;
  const kind = draft.kind === 'action' ? draft.action : draft.kind;
  const contents = joinDetails(
    t(`phone.workOrderDrafts.kinds.${kind}`),
    photoCount > 0 && t('phone.workOrderDrafts.photos', { count: photoCount }),
  );
  return (
    <ListRow
      icon="pencil-outline"
      iconColor="warning"
      title={title || t('phone.workOrderDrafts.untitled')}
      subtitle={`${contents}\n${t('phone.workOrderDrafts.notSent')}`}
      onPress={() => navigation.dispatch(createOpenDraftAction(draft))}
    />
  );
}
