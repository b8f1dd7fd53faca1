import { getMatchKey } from '@tallywalk/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { bootstrapQuery, useSetupData } from '../../../api/bootstrap';

interface NamedRecord {
  id: string;
  name: string;
  archived?: boolean;
}

const NOUN_BY_LIST_NAME = { sites: 'site', templates: 'template', escalationRules: 'rule' };

/** Returns a function that gives the error for a new name that another record of the list has. */
export function useNameValidator(
  listName: keyof typeof NOUN_BY_LIST_NAME,
  record: NamedRecord | undefined,
) {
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
    return `${duplicate.archived ? 'An archived' : 'Another'} ${NOUN_BY_LIST_NAME[listName]} has this name`;
  };
}
