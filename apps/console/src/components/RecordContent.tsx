import { mdiFileQuestionOutline } from '@mdi/js';
import type { ComponentProps } from 'react';
import { hasErrorCode } from '../api/client';
import { MessagePage } from './MessagePage';
import { PageHeader } from './PageHeader';
import { QueryContent } from './QueryContent';

type RecordContentProps<Data> = ComponentProps<typeof QueryContent<Data>> & {
  recordName: string;
  listLink: { to: string; label: string };
};

/** The page of the record whose id is in the URL. */
export function RecordContent<Data>({ recordName, listLink, ...props }: RecordContentProps<Data>) {
  if (hasErrorCode(props.query.error, 'not_found')) {
    return (
      <MessagePage
        pageTitle={`${recordName} not found`}
        icon={mdiFileQuestionOutline}
        title={`This ${recordName.toLowerCase()} isn’t here`}
        description="It may still be on a phone that hasn’t synced, or the link may be incomplete."
        link={{ to: listLink.to, label: `Go to ${listLink.label}` }}
      />
    );
  }
  return (
    <>
      {props.query.data === undefined && <PageHeader title={recordName} backLink={listLink} />}
      <QueryContent {...props} />
    </>
  );
}
