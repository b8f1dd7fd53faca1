import { NativeSelect, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { ROLES } from '@tallywalk/core';
import { parseRole, type PlannedUser, planUserImport } from '@tallywalk/core/importing';
import compact from 'lodash/compact.js';
import partition from 'lodash/partition.js';
import { useMemo } from 'react';
import { v4 as createId } from 'uuid';
import { useSetupData } from '../../../api/bootstrap';
import { useCurrentUser } from '../../../api/session';
import { FormDialog } from '../../../forms/FormDialog';
import { useI18n } from '../../../hooks/useI18n';
import { formatNameSample } from '../common/formatNameSample';
import { listDistinctNames } from '../common/listDistinctNames';
import { ImportPage } from './ImportPage';
import { FieldGrid } from './LayoutFields';
import { listProblemRows, PreviewCard, type PreviewProps, PreviewWarning } from './PreviewCard';
import { createUserTask } from './userTasks';

const MAX_LISTED_NAME_COUNT = 20;
const MAX_ROLE_QUESTION_COUNT = 24;

/** Asks which role each unknown job title stands for. */
function RoleQuestions({ reading, table }: Omit<PreviewProps, 'onImport'>) {
  const { t } = useI18n();
  const { replacements, addReplacement } = reading;
  const titles = listDistinctNames([
    ...replacements.map(({ from }) => from),
    ...table.records.map(({ exclusion, values }) => (exclusion ? null : (values.role ?? null))),
  ]).filter((title) => !parseRole(title));
  if (titles.length === 0) return null;
  return (
    <FieldGrid>
      {titles.slice(0, MAX_ROLE_QUESTION_COUNT).map((title) => (
        <NativeSelect
          key={title}
          label={t('console.userImport.roleFor', { value: title })}
          data={[
            { value: title, label: t('console.userImport.chooseRole') },
            ...ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) })),
          ]}
          value={replacements.findLast(({ from }) => from === title)?.to ?? title}
          onChange={(event) =>
            addReplacement({ field: 'role', from: title, to: event.currentTarget.value })
          }
        />
      ))}
    </FieldGrid>
  );
}

function AccessWarnings({ users }: { users: PlannedUser[] }) {
  const i18n = useI18n();
  const usersByNotice = {
    allSites: users.filter(({ profile, stored }) => profile.hasAllSites && !stored?.hasAllSites),
    admin: users.filter(
      ({ profile, stored }) => profile.role === 'admin' && stored?.role !== 'admin',
    ),
  };
  return (['allSites', 'admin'] as const).map((notice) => {
    const names = usersByNotice[notice].map(({ profile }) => profile.name);
    const params = {
      count: names.length,
      names: formatNameSample(i18n, names, MAX_LISTED_NAME_COUNT),
    };
    return (
      names.length > 0 && (
        <PreviewWarning key={notice}>
          {i18n.t(`console.userImport.notices.${notice}`, params)}
        </PreviewWarning>
      )
    );
  });
}

function UserPreview({ reading, table, onImport }: PreviewProps) {
  const { t } = useI18n();
  const { users, sites } = useSetupData();
  const currentUserId = useCurrentUser().id;
  const [isConfirming, confirmation] = useDisclosure();
  const plan = useMemo(
    () => planUserImport(table, { users, sites, currentUserId }, createId),
    [table, users, sites, currentUserId],
  );
  const [updatedUsers, createdUsers] = partition(plan.users, ({ stored }) => stored);
  const invitationCount = createdUsers.filter(({ profile }) => profile.email).length;
  const counts = compact([
    createdUsers.length && t('console.userImport.createdUsers', { count: createdUsers.length }),
    updatedUsers.length && t('console.userImport.updatedUsers', { count: updatedUsers.length }),
  ]);
  const summary = compact([counts.join(', ')]);
  const startImport = () =>
    onImport({
      summary,
      problemRows: listProblemRows(plan.rows),
      tasks: plan.users.map(createUserTask),
    });

  return (
    <PreviewCard
      reading={reading}
      rows={plan.rows}
      summary={summary}
      onImport={invitationCount > 0 ? confirmation.open : startImport}
    >
      <RoleQuestions reading={reading} table={table} />
      <AccessWarnings users={plan.users} />
      {isConfirming && (
        <FormDialog
          title={t('console.userImport.confirm.title', { count: invitationCount })}
          submitLabel={t('console.userImport.confirm.submit')}
          onSubmit={startImport}
          onClose={confirmation.close}
        >
          <Text>{t('console.userImport.confirm.text')}</Text>
        </FormDialog>
      )}
    </PreviewCard>
  );
}

export function UserImportPage() {
  return <ImportPage kind="users" listPath="/users" Preview={UserPreview} />;
}
