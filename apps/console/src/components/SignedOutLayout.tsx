import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useI18n } from '../hooks/useI18n';
import { Logo } from './Logo';
import classes from './SignedOutLayout.module.css';
import { usePageTitle } from '../hooks/usePageTitle';

export function SignedOutLayout({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useI18n();
  usePageTitle(title);
  return (
    <>
      <header className={classes.hero}>
        <Logo size={52} />
        <Text>{t('console.shell.tagline')}</Text>
      </header>
      <Stack component="main" className={classes.sheet}>
        <Title c="blue">{title}</Title>
        {children}
      </Stack>
    </>
  );
}
