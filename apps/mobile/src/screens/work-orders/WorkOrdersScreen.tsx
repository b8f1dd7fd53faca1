import { useIsFocused } from '@react-navigation/native';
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

/** Holds the state while another screen is on top, so that a save there sorts no hidden list. */
function useFocusedWorkOrders() {
  const isFocused = useIsFocused();
  const currentState = useWorkOrders((state) => state);
  const [heldState, setHeldState] = useState(currentState);
  if (isFocused && heldState !== currentState) setHeldState(currentState);
  return heldState;
}

export function WorkOrdersScreen({ navigation }: ScreenProps<'WorkOrders'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const canReadAll = usePermission('manageAllWorkOrders');
  const isDownloadComplete = useSync((state) => state.isDownloadComplete);
  const isDeactivated = useSession((state) => state.isDeactivated);
  const { getOrderList, searchWorkOrders } = useFocusedWorkOrders();
  const userId = useSetup((state) => state.currentUser.id);
  // An order that was escalated to the user need not be in either of the other tabs.
  const hasAllTab =
    canReadAll ||
    getOrderList('allWorkOrders').some((order) => order.escalatedToIds?.includes(userId));
  const tabs = TABS.filter((tab) => tab !== 'allWorkOrders' || hasAllTab);
  const hasOrders = (name: Tab) => getOrderList(name).length > 0;
  // Unset until a tab has orders, which a first download can bring after the screen has opened.
  const [selectedTab, setTab] = useState(() => tabs.find(hasOrders));
  const firstTabWithOrders = selectedTab ? undefined : tabs.find(hasOrders);
  if (firstTabWithOrders) setTab(firstTabWithOrders);
  const tab = selectedTab ?? 'assignedToMe';

  const userById = useSetup((state) => state.userById);
  const tabOrders = getOrderList(tab);
  const ordersToReassign = useMemo(
    () => tabOrders.filter((order) => needsReassignment(order, userById)),
    [tabOrders, userById],
  );
  const [isFiltered, setIsFiltered] = useState(false);
  if (isFiltered && ordersToReassign.length === 0) setIsFiltered(false);

  // An order that the user has just saved must be in the list that they return to.
  const createdByMe = getOrderList('createdByMe');
  const [createdCount, setCreatedCount] = useState(createdByMe.length);
  if (createdCount !== createdByMe.length) {
    setCreatedCount(createdByMe.length);
    setIsFiltered(false);
    if (createdCount < createdByMe.length && selectedTab === 'assignedToMe') setTab('createdByMe');
  }

  const [query, setQuery] = useState('');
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
      {(TABS.some(hasOrders) || matches) && (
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
