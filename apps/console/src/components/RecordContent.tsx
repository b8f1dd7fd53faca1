import { mdiFileQuestionOutline } from '@mdi/js';
import type { ComponentProps } from 'react';
import { hasErrorCode } from '../api/client';
import { useCurrentUser } from '../api/session';
import { useI18n } from '../hooks/useI18n';
import { MessagePage } from './MessagePage';
import { PageHeader } from './PageHeader';
import { QueryContent } from './QueryContent';

type RecordContentProps<Data> = ComponentProps<typeof QueryContent<Data>> & {
  recordKind: 'inspection' | 'workOrder';
  listLink: { to: string; label: string };
};

/** The page of the record whose id is in the URL. */
export function RecordContent<Data>({ recordKind, listLink, ...props }: RecordContentProps<Data>) {
  const { t } = useI18n();
  const { hasAllSites } = useCurrentUser();
  if (hasErrorCode(props.query.error, 'not_found')) {
    return (
      <MessagePage
        pageTitle={t(`console.content.records.${recordKind}.notFound`)}
        icon={mdiFileQuestionOutline}
        title={t(`console.content.records.${recordKind}.missing`)}
        description={
          hasAllSites
            ? t('console.content.missingRecordHint')
            : t('console.siteAccess.missingRecordHint')
        }
        link={{ to: listLink.to, label: t('console.content.goTo', { pageName: listLink.label }) }}
      />
    );
  }
  return (
    <>
      {props.query.data === undefined && (
        <PageHeader title={t(`console.content.records.${recordKind}.title`)} backLink={listLink} />
      )}
      <QueryContent {...props} />
    </>
  );
}
