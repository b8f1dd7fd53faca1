import { Button, Text } from '@mantine/core';
import { mdiPrinterOutline } from '@mdi/js';
import { createI18n, LANGUAGES, resolveLanguage } from '@tallywalk/core';
import { loadConsoleCatalogue } from '@tallywalk/core/messages/console';
import { useQuery } from '@tanstack/react-query';
import { useSetupData } from '../../../api/bootstrap';
import { Icon } from '../../../components/Icon';
import { SectionCard } from '../../../components/SectionCard';
import { useI18n } from '../../../hooks/useI18n';
import classes from './PasswordSheet.module.css';
import type { FirstPassword } from './useImportRun';

/** Prints one slip for each person, in their own language. */
export function PasswordSheet({ passwords }: { passwords: FirstPassword[] }) {
  const i18n = useI18n();
  const organisationLocale = useSetupData().organisation.locale;
  const { data: catalogues } = useQuery({
    queryKey: ['allCatalogues'],
    queryFn: () => Promise.all(LANGUAGES.map(loadConsoleCatalogue)),
    staleTime: Infinity,
  });

  function renderEntry({ name, username, password, locale }: FirstPassword) {
    const readerLanguage = resolveLanguage({ readerLocale: locale, organisationLocale });
    const catalogue = catalogues?.find(({ language }) => language === readerLanguage);
    const { t, language } = catalogue ? createI18n(catalogue) : i18n;
    return (
      <li key={username} className={classes.entry} lang={language}>
        <Text fw={700} size="lg">
          {name}
        </Text>
        <Text size="sm">{t('console.userImport.passwords.instructions')}</Text>
        <dl>
          <dt>{t('console.userImport.passwords.server')}</dt>
          <dd>{window.location.origin}</dd>
          <dt>{t('console.importing.fields.username')}</dt>
          <dd>{username}</dd>
          <dt>{t('console.fields.password')}</dt>
          <dd>{password}</dd>
        </dl>
      </li>
    );
  }

  return (
    <SectionCard
      title={i18n.t('console.userImport.passwords.title')}
      description={i18n.t('console.userImport.passwords.description')}
      actions={
        <Button leftSection={<Icon path={mdiPrinterOutline} />} onClick={() => window.print()}>
          {i18n.t('console.printing.print')}
        </Button>
      }
    >
      <ul className={classes.list}>{passwords.map(renderEntry)}</ul>
    </SectionCard>
  );
}
