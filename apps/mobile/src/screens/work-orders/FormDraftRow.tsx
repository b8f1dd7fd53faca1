import { formatCount } from '@tallywalk/core';
import { ListRow } from '../../components';
import { joinDetails } from '../../constants/strings/common';
import { WORK_ORDER_DRAFT_STRINGS } from '../../constants/strings/workOrderDrafts';
import { useWorkOrders } from '../../hooks';
import { createOpenDraftAction, useAppNavigation } from '../../navigation/routes';
import { getFormDraftTitle } from '../../store/formDraftsStore';
import type { FormDraft } from '../../store/formDraftsState';

export function FormDraftRow({ draft }: { draft: FormDraft }) {
  const navigation = useAppNavigation();
  const title = useWorkOrders((state) => getFormDraftTitle(draft, state));
  const photoCount = draft.values.photoIds?.length ?? 0;
  const contents = joinDetails(
    WORK_ORDER_DRAFT_STRINGS.kinds[draft.kind === 'action' ? draft.action : draft.kind],
    photoCount > 0 && formatCount(photoCount, 'photo'),
  );
  return (
    <ListRow
      icon="pencil-outline"
      iconColor="warning"
      title={title || WORK_ORDER_DRAFT_STRINGS.untitled}
      subtitle={`${contents}\n${WORK_ORDER_DRAFT_STRINGS.notSent}`}
      onPress={() => navigation.dispatch(createOpenDraftAction(draft))}
    />
  );
}
