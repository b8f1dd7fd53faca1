import { useFormDrafts, useI18n } from '../../hooks';
import { FormDraftRow } from '../work-orders/FormDraftRow';
import { HomeSection } from './HomeSection';

export function FormDraftSection() {
  const { t } = useI18n();
  const formDraftById = useFormDrafts((state) => state.formDraftById);
  return (
    <HomeSection
      title={t('phone.workOrderDrafts.heading')}
      entries={[...formDraftById].reverse()}
      renderRow={([draftId, draft]) => <FormDraftRow key={draftId} draft={draft} />}
    />
  );
}
