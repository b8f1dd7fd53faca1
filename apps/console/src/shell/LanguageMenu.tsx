import { Menu } from '@mantine/core';
import { mdiTranslate } from '@mdi/js';
import type { User } from '@tallywalk/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useRefreshSetupData } from '../api/bootstrap';
import { requestJson } from '../api/client';
import { sessionQuery, useCurrentUser } from '../api/session';
import { Icon } from '../components/Icon';
import { showError } from '../components/notifications';
import {
  getLanguageOptionValue,
  getOptionLocale,
  listLanguageOptions,
} from '../forms/languageOptions';
import { useI18n } from '../hooks/useI18n';
import classes from './Sidebar.module.css';

export function LanguageMenu() {
  const { t } = useI18n();
  const currentUser = useCurrentUser();
  const queryClient = useQueryClient();
  const refreshSetupData = useRefreshSetupData();
  const saveLocale = useMutation({
    mutationFn: (locale: string | null) =>
      requestJson<User>('/account/preferences', { method: 'PUT', body: { locale } }),
    onSuccess: (user) => {
      queryClient.setQueryData(sessionQuery.queryKey, (session) => session && { ...session, user });
      void refreshSetupData();
    },
    onError: (error) => showError(error),
  });

  return (
    <Menu position="top-start" width="target" withinPortal={false}>
      <Menu.Target>
        <button type="button" className={classes.entry}>
          <Icon path={mdiTranslate} size={22} />
          {t('console.language.label')}
        </button>
      </Menu.Target>
      <Menu.Dropdown className={classes.dropdown}>
        <Menu.RadioGroup
          value={getLanguageOptionValue(currentUser)}
          onChange={(value) => saveLocale.mutate(getOptionLocale(value))}
        >
          {listLanguageOptions(t('console.language.automatic')).map(({ value, label }) => (
            <Menu.RadioItem key={value} value={value} closeMenuOnClick>
              {label}
            </Menu.RadioItem>
          ))}
        </Menu.RadioGroup>
      </Menu.Dropdown>
    </Menu>
  );
}
