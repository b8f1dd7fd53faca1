import { getMatchKey } from '@tallywalk/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bootstrapQuery, useSetupData } from '../../../api/bootstrap';
import { useI18n } from '../../../hooks/useI18n';

interface NamedRecord {
  id: string;
  name: string;
  archived?: boolean;
}

/** Returns a function that gives the error for a new name that another record of the list has. */
export function useNameValidator(
  listName: 'sites' | 'templates' | 'escalationRules',
  record: NamedRecord | undefined,
) {
  const { t } = useI18n();
  const records: NamedRecord[] = useSetupData()[listName];
  const queryClient = useQueryClient();
  // Another admin may have added a record since the list was loaded.
  useEffect(() => void queryClient.invalidateQueries(bootstrapQuery), [queryClient]);

  return (name: string): string | undefined => {
    if (name === record?.name) return undefined;
    const key = getMatchKey(name);
    const duplicate = records.find(
      (other) => other.id !== record?.id && getMatchKey(other.name) === key,
    );
    if (!duplicate) return undefined;
    const state = duplicate.archived ? 'archived' : 'active';
    return listName === 'escalationRules'
      ? t('console.setup.duplicateName.escalationRules')
      : t(`console.setup.duplicateName.${listName}.${state}`);
  };
}
