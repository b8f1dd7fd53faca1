import { useRefreshSetupData, useSetupData } from '../../../api/bootstrap';
import { saveChanges } from '../common/staleRecords';
import { saveOrganisation } from '../common/useSaveRecord';

export function useSaveDefaultRule() {
  const { organisation } = useSetupData();
  const refreshSetupData = useRefreshSetupData();
  return async (ruleId: string, isDefault: boolean) => {
    await saveChanges(saveOrganisation, organisation, (stored) =>
      // Another admin may have chosen a different default, which unsetting this one must not clear.
      isDefault || stored.defaultEscalationRuleId === ruleId
        ? { defaultEscalationRuleId: isDefault ? ruleId : null }
        : {},
    );
    await refreshSetupData();
  };
}
