import { ROLE_LABELS } from '@tallywalk/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  Button,
  CardList,
  ConfirmDialog,
  EmptyState,
  joinDetails,
  ListRow,
  Screen,
  SectionHeading,
  SegmentedControl,
  useSnackbar,
} from '../../components';
import { useI18n, useSetup, useSync } from '../../hooks';
import type { PendingRecord, SentRecord, SyncState } from '../../store/syncState';
import { DiscardRefusedDialog } from './DiscardRefusedDialog';
import { FlaggedRow } from './FlaggedRow';
import { LanguageField } from './LanguageField';
import { PendingRow, SentRow } from './RecordRows';
import { SignOutDialog } from './SignOutDialog';
import { useStyles } from './syncStyles';
import { SyncSummary } from './SyncSummary';

const TABS = ['pending', 'history'] as const;

export function SyncScreen() {
  const { t } = useI18n();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { getPendingRecords, getHistory, discardRecord, sendWithoutFailedPhotos } = useSync(
    (state) => state,
  );
  const [tab, setTab] = useState<'pending' | 'history'>('pending');
  const [itemIdToDiscard, setItemIdToDiscard] = useState<string | null>(null);
  const [recordWithRefusedPhoto, setRecordWithRefusedPhoto] = useState<PendingRecord | null>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const pendingRecords = useMemo(() => getPendingRecords(), [getPendingRecords]);
  // The dialog closes if a sync sends its item, so it can never discard the record's next one.
  const recordToDiscard = pendingRecords.find(
    ({ headItemId, state }) => headItemId === itemIdToDiscard && state === 'refused',
  );

  function reportSaveFailure(result: ReturnType<SyncState['discardRecord']>) {
    if (result.ok || result.errorCode === 'not_allowed') return;
    showSnackbar({ tone: 'error', message: t(`phone.saveErrors.${result.errorCode}`) });
  }

  function renderRecord({ item: record }: { item: PendingRecord | SentRecord }) {
    if ('sentAt' in record) return <SentRow record={record} />;
    if (!record.isFlagged) return <PendingRow record={record} />;
    return (
      <FlaggedRow
        record={record}
        onDiscard={() => setItemIdToDiscard(record.headItemId)}
        onSendWithoutPhoto={() =>
          record.lastError?.kind === 'photo_file_missing'
            ? reportSaveFailure(sendWithoutFailedPhotos(record.id))
            : setRecordWithRefusedPhoto(record)
        }
      />
    );
  }

  return (
    <Screen
      title={t('phone.sync.title')}
      isScrollable={false}
      actions={
        <Button
          variant="outlined"
          icon="logout"
          label={t('phone.sync.signOut')}
          onPress={() => setIsSignOutOpen(true)}
        />
      }
    >
      <CardList<PendingRecord | SentRecord>
        data={tab === 'pending' ? pendingRecords : getHistory()}
        keyExtractor={(record) => ('key' in record ? record.key : record.id)}
        renderItem={renderRecord}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncSummary />
            <SegmentedControl
              label={t('phone.sync.tabs')}
              options={TABS.map((value) => ({ value, label: t(`phone.sync.tabLabels.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration="cloud"
            message={tab === 'pending' ? t('phone.sync.nothingPending') : t('phone.sync.noHistory')}
          />
        }
        ListFooterComponent={AccountSection}
      />
      {recordToDiscard && (
        <DiscardRefusedDialog
          record={recordToDiscard}
          onCancel={() => setItemIdToDiscard(null)}
          onConfirm={() => {
            reportSaveFailure(discardRecord(recordToDiscard.id));
            setItemIdToDiscard(null);
          }}
        />
      )}
      {recordWithRefusedPhoto && (
        <ConfirmDialog
          isDestructive
          title={t('phone.sync.omitPhotoTitle', { name: recordWithRefusedPhoto.name })}
          message={t('phone.sync.omitPhotoMessage')}
          confirmLabel={t('phone.sync.send')}
          onCancel={() => setRecordWithRefusedPhoto(null)}
          onConfirm={() => {
            reportSaveFailure(sendWithoutFailedPhotos(recordWithRefusedPhoto.id));
            setRecordWithRefusedPhoto(null);
          }}
        />
      )}
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </Screen>
  );
}

function AccountSection() {
  const { t } = useI18n();
  const styles = useStyles();
  const user = useSetup((state) => state.currentUser);
  const organisationName = useSetup((state) => state.organisation.name);
  return (
    <View style={styles.footer}>
      <SectionHeading title={t('phone.sync.account')} />
      <ListRow
        icon="account-circle-outline"
        title={user.name}
        subtitle={`${user.email}\n${joinDetails(ROLE_LABELS[user.role], organisationName)}`}
      />
      <LanguageField />
    </View>
  );
}
