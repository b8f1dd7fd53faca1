import { Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Logo } from './Logo';
import classes from './SignedOutLayout.module.css';
import { usePageTitle } from '../hooks/usePageTitle';

export function SignedOutLayout({ title, children }: { title: string; children: ReactNode }) {
  usePageTitle(title);
  return (
    <>
      <header className={classes.hero}>
        <Logo size={52} />
        <Text>Inspections, reports and work orders</Text>
      </header>
      <Stack component="main" className={classes.sheet}>
        <Title c="blue">{title}</Title>
        {children}
      </Stack>
    </>
  );
}
