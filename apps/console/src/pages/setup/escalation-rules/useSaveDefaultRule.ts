import type { Organisation } from '@tallywalk/core';
import { useRefreshSetupData, useSetupData } from '../../../api/bootstrap';
import { requestJson } from '../../../api/client';
import { saveChanges } from '../common/staleRecords';

const saveOrganisation = (_id: string, body: unknown) =>
  requestJson<Organisation>('/admin/organisation', { method: 'PUT', body });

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
