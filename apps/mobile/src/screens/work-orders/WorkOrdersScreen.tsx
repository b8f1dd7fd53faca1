import { needsReassignment } from '@tallywalk/core';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import {
  CardList,
  EmptyState,
  IconButton,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../components';
import {
  useFormDrafts,
  useI18n,
  usePermission,
  useSession,
  useSetup,
  useSync,
  useWorkOrders,
} from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import { PinnedBarTheme } from '../../theme';
import { FormDraftRow } from './FormDraftRow';
import { ReassignmentFilter } from './ReassignmentFilter';
import { WorkOrderRow } from './WorkOrderRow';
import { useStyles } from './workOrderStyles';

const TABS = ['assignedToMe', 'createdByMe', 'allWorkOrders'] as const;
type Tab = (typeof TABS)[number];

export function WorkOrdersScreen({ navigation }: ScreenProps<'WorkOrders'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const canReadAll = usePermission('manageAllWorkOrders');
  const isDownloadComplete = useSync((state) => state.isDownloadComplete);
  const isDeactivated = useSession((state) => state.isDeactivated);
  const lists = useWorkOrders((state) => state);
  const userId = useSetup((state) => state.currentUser.id);
  // An order that was escalated to the user need not be in either of the other tabs.
  const hasAllTab =
    canReadAll || lists.allWorkOrders.some((order) => order.escalatedToIds?.includes(userId));
  const tabs = TABS.filter((tab) => tab !== 'allWorkOrders' || hasAllTab);
  const [tab, setTab] = useState<Tab>(
    () => tabs.find((name) => lists[name].length > 0) ?? 'assignedToMe',
  );

  const userById = useSetup((state) => state.userById);
  const tabOrders = lists[tab];
  const ordersToReassign = useMemo(
    () => tabOrders.filter((order) => needsReassignment(order, userById)),
    [tabOrders, userById],
  );
  const [isFiltered, setIsFiltered] = useState(false);
  if (isFiltered && ordersToReassign.length === 0) setIsFiltered(false);

  // An order that the user has just saved must be in the list that they return to.
  const [createdCount, setCreatedCount] = useState(lists.createdByMe.length);
  if (createdCount !== lists.createdByMe.length) {
    setCreatedCount(lists.createdByMe.length);
    setIsFiltered(false);
    if (createdCount < lists.createdByMe.length && tab === 'assignedToMe') setTab('createdByMe');
  }

  const [query, setQuery] = useState('');
  const { searchWorkOrders } = lists;
  // A search covers every tab, because whoever is told a number does not know its tab.
  const matches = useMemo(
    () => (query.trim() ? searchWorkOrders(query) : null),
    [searchWorkOrders, query],
  );
  const emptyText = matches
    ? t('phone.workOrders.noMatch')
    : t(`phone.workOrders.emptyTabs.${tab}`);

  function openOnlyMatch(submittedQuery: string) {
    const [match, otherMatch] = searchWorkOrders(submittedQuery);
    if (match && !otherMatch) navigation.navigate('WorkOrderDetail', { workOrderId: match.id });
  }

  return (
    <Screen title={t('common.workOrders.listTitle')} isScrollable={false}>
      {(lists.allWorkOrders.length > 0 || matches) && (
        <PinnedBarTheme>
          <SearchField
            label={t('common.workOrders.search')}
            onQueryChange={setQuery}
            onSubmit={openOnlyMatch}
          />
        </PinnedBarTheme>
      )}
      <CardList
        // A new list starts at the top.
        key={matches ? 'matches' : 'tabs'}
        data={matches ?? (isFiltered ? ordersToReassign : tabOrders)}
        keyExtractor={(workOrder) => workOrder.id}
        renderItem={({ item }) => <WorkOrderRow workOrder={item} />}
        ListHeaderComponent={
          matches ? null : (
            <View style={styles.listHeader}>
              <SegmentedControl
                label={t('common.workOrders.listTitle')}
                options={tabs.map((value) => ({
                  value,
                  label: t(`common.workOrders.tabs.${value}`),
                }))}
                value={tab}
                onChange={setTab}
              />
              <ReassignmentFilter
                orderCount={ordersToReassign.length}
                isFiltered={isFiltered}
                onChange={setIsFiltered}
              />
              <NewOrderDrafts />
            </View>
          )
        }
        ListEmptyComponent={
          <EmptyState
            illustration={matches ? 'search' : 'toolbox'}
            message={isDownloadComplete ? emptyText : t('phone.status.notDownloaded')}
          />
        }
        ListFooterComponent={<View style={styles.listFooter} />}
      />
      {!isDeactivated && (
        <IconButton
          icon="plus"
          color="onPrimary"
          label={t('phone.workOrders.newTitle')}
          onPress={() => navigation.navigate('WorkOrderForm', {})}
          style={styles.addButton}
        />
      )}
    </Screen>
  );
}

function NewOrderDrafts() {
  const formDraftById = useFormDrafts((state) => state.formDraftById);
  return [...formDraftById].map(
    ([draftId, draft]) => draft.kind === 'create' && <FormDraftRow key={draftId} draft={draft} />,
  );
}
