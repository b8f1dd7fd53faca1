import type { SelectProps } from '@mantine/core';
import { hasSite, isActiveStaff } from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import { useMemo } from 'react';
import { useSetupData } from '../../api/bootstrap';
import { SearchableSelect } from '../../components/SearchableSelect';
import { useI18n } from '../../hooks/useI18n';

interface AssigneeSelectProps extends SelectProps {
  /** Its staff are listed first. */
  siteId?: string;
  /** Stays listed after a deactivation. */
  currentAssigneeId?: string;
}

export function AssigneeSelect({ siteId, currentAssigneeId, ...props }: AssigneeSelectProps) {
  const { t } = useI18n();
  const { users } = useSetupData();
  const options = useMemo(
    () =>
      sortBy(users, (user) => siteId && !hasSite(user, siteId))
        .filter((user) => isActiveStaff(user) || user.id === currentAssigneeId)
        .map(({ id, label, active }) => ({
          value: id,
          label: active ? label : t('common.workOrders.inactiveUser', { name: label }),
          disabled: !active,
        })),
    [t, users, currentAssigneeId, siteId],
  );
  return (
    <SearchableSelect label={t('common.workOrders.fields.assignee')} data={options} {...props} />
  );
}
