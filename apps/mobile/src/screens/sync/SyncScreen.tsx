import { getSignInName } from '@tallywalk/core';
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
import { useAppNavigation } from '../../navigation/routes';
import type { PendingRecord, SentRecord, SyncState } from '../../store/syncState';
import { DeviceSection } from './DeviceSection';
import { DiscardRefusedDialog } from './DiscardRefusedDialog';
import { FlaggedRow } from './FlaggedRow';
import { LanguageField } from './LanguageField';
import { PendingRow, SentRow } from './RecordRows';
import { SignOutDialog } from './SignOutDialog';
import { useStyles } from './syncStyles';
import { SyncSummary } from './SyncSummary';

const TABS = ['pending', 'history'] as const;

interface Confirmation {
  action: 'discard' | 'omitPhotos';
  itemId: string;
}

export function SyncScreen() {
  const { t } = useI18n();
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { getPendingRecords, getHistory, discardRecord, sendWithoutFailedPhotos } = useSync(
    (state) => state,
  );
  const [tab, setTab] = useState<'pending' | 'history'>('pending');
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  const pendingRecords = useMemo(() => getPendingRecords(), [getPendingRecords]);
  // The dialog closes if a sync sends its item, so it can never act on the record's next one.
  const recordToConfirm = pendingRecords.find(
    ({ headItemId, state }) => headItemId === confirmation?.itemId && state === 'refused',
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
        onDiscard={() => setConfirmation({ action: 'discard', itemId: record.headItemId })}
        onSendWithoutPhoto={() =>
          record.lastError?.kind === 'photo_file_missing'
            ? reportSaveFailure(sendWithoutFailedPhotos(record.id))
            : setConfirmation({ action: 'omitPhotos', itemId: record.headItemId })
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
      {recordToConfirm && confirmation?.action === 'discard' && (
        <DiscardRefusedDialog
          record={recordToConfirm}
          onCancel={() => setConfirmation(null)}
          onConfirm={() => {
            reportSaveFailure(discardRecord(recordToConfirm.id));
            setConfirmation(null);
          }}
        />
      )}
      {recordToConfirm && confirmation?.action === 'omitPhotos' && (
        <ConfirmDialog
          isDestructive
          title={t('phone.sync.omitPhotoTitle', { name: recordToConfirm.name })}
          message={t('phone.sync.omitPhotoMessage')}
          confirmLabel={t('phone.sync.send')}
          onCancel={() => setConfirmation(null)}
          onConfirm={() => {
            reportSaveFailure(sendWithoutFailedPhotos(recordToConfirm.id));
            setConfirmation(null);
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
  const navigation = useAppNavigation();
  const user = useSetup((state) => state.currentUser);
  const organisationName = useSetup((state) => state.organisation.name);
  return (
    <View style={styles.footer}>
      <SectionHeading title={t('phone.sync.account')} />
      <ListRow
        icon="account-circle-outline"
        title={user.name}
        subtitle={`${getSignInName(user)}\n${joinDetails(t(`common.roles.${user.role}`), organisationName)}`}
      />
      <ListRow
        icon="lock-outline"
        title={t('common.accounts.passwordChange.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <LanguageField />
      <DeviceSection />
    </View>
  );
}
