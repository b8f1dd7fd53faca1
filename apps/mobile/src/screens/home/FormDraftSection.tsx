import { WORK_ORDER_DRAFT_STRINGS } from '../../constants/strings/workOrderDrafts';
import { useFormDrafts } from '../../hooks';
import { FormDraftRow } from '../work-orders/FormDraftRow';
import { HomeSection } from './HomeSection';

export function FormDraftSection() {
  const formDraftById = useFormDrafts((state) => state.formDraftById);
  return (
    <HomeSection
      title={WORK_ORDER_DRAFT_STRINGS.heading}
      entries={[...formDraftById].reverse()}
      renderRow={([draftId, draft]) => <FormDraftRow key={draftId} draft={draft} />}
    />
  );
}
