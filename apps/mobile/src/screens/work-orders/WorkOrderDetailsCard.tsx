import {
  describeNextEscalation,
  formatAnswer,
  getItemOutcomes,
  isActiveStatus,
  isRequest,
  type ItemOutcome,
  needsReassignment,
  type WorkOrder,
} from '@tallywalk/core';
import difference from 'lodash/difference.js';
import { View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  joinDetails,
  Notice,
  PhotoStrip,
  Touchable,
  type IconName,
} from '../../components';
import {
  useDrafts,
  useHasSite,
  useI18n,
  useInspections,
  useServiceLevel,
  useSetup,
} from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { useWorkOrderFormatters, useWorkOrderText } from './useWorkOrderText';
import { useStyles } from './workOrderStyles';

const NO_BREAK_SPACE = '\u00A0';

/** Where the work is, who has it, when it is due and what happens if it is late. */
export function WorkOrderDetailsCard({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useI18n();
  const formatters = useWorkOrderFormatters();
  const { fullLocation, otherAssigneeName, due, lateness, isOverdue } = useWorkOrderText(workOrder);
  const users = useSetup((state) => state.activeUsers);
  const isAssigneeInactive = useSetup((state) => needsReassignment(workOrder, state.userById));
  const serviceLevel = useServiceLevel(workOrder.siteId);
  const nextEscalation =
    describeNextEscalation(workOrder, serviceLevel, { ...formatters, users }) ?? '';
  const assignee = otherAssigneeName
    ? t('phone.workOrders.assignedTo', { name: otherAssigneeName })
    : t('phone.workOrders.assignedToYou');

  return (
    <>
      {isAssigneeInactive && otherAssigneeName !== null && (
        <Notice
          tone="warning"
          icon="account-off-outline"
          message={t('phone.workOrders.reassignment.advice', { name: otherAssigneeName })}
        />
      )}
      {isOverdue && <Notice tone="warning" title={lateness} message={nextEscalation} />}
      <Card>
        <DetailRow icon="map-marker-outline" text={fullLocation} />
        <DetailRow icon="account-outline" text={assignee} />
        <DetailRow icon="clock-outline" text={joinDetails(due, !isOverdue && lateness)} />
        {!isOverdue && nextEscalation ? (
          <DetailRow icon="arrow-up-bold-outline" text={nextEscalation} />
        ) : null}
        <RequesterRow workOrder={workOrder} />
        {workOrder.inspectionId !== null && (
          <SourceRow inspectionId={workOrder.inspectionId} workOrder={workOrder} />
        )}
        {workOrder.completionNote && !isActiveStatus(workOrder.status) ? (
          <DetailRow icon="check" text={workOrder.completionNote} />
        ) : null}
      </Card>
    </>
  );
}

function RequesterRow({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useI18n();
  const name = joinDetails(workOrder.requester?.name, workOrder.requester?.email);
  if (!name && !isRequest(workOrder)) return null;
  const text = name
    ? t('common.requests.requestedBy', { name })
    : t('common.requests.requestedUnnamed');
  return <DetailRow icon="account-voice" text={text} />;
}

/** Opens the inspection. A user without its site sees the one item here instead. */
function SourceRow({ inspectionId, workOrder }: { inspectionId: string; workOrder: WorkOrder }) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useAppNavigation();
  const inspection = useInspections((state) => state.getInspection(inspectionId));
  const isDraft = useDrafts((state) => state.draftById.has(inspectionId));
  const { siteId, itemId, sourceItem } = workOrder;
  const canOpen = useHasSite(siteId) && !sourceItem && !isDraft;
  const source = sourceItem ?? inspection;
  const outcome =
    source &&
    getItemOutcomes(source, source.results).find((candidate) => candidate.itemId === itemId);
  return (
    <>
      <DetailRow
        icon="clipboard-check-outline"
        text={
          outcome
            ? t('phone.workOrders.sourceItem', {
                label: outcome.label,
                rating: formatAnswer(i18n, outcome).replaceAll(' ', NO_BREAK_SPACE),
              })
            : t('phone.workOrders.sourceInspection')
        }
        onPress={canOpen ? () => navigation.push('InspectionDetail', { inspectionId }) : undefined}
      />
      {sourceItem && outcome && <SourceFindings outcome={outcome} workOrder={workOrder} />}
    </>
  );
}

/** The item's reasons, notes and photos, except those that the order repeats. */
function SourceFindings({ outcome, workOrder }: { outcome: ItemOutcome; workOrder: WorkOrder }) {
  const styles = useStyles();
  const orderText = `${workOrder.title}\n${workOrder.description}`.toLowerCase();
  const texts = [...outcome.reasons, outcome.note, outcome.staffNote].filter(
    (text) => !orderText.includes(text.toLowerCase()),
  );
  return (
    <>
      {texts.length > 0 && (
        <AppText selectable color="mutedText" style={styles.findingText}>
          {texts.join('\n')}
        </AppText>
      )}
      <PhotoStrip photoIds={difference(outcome.photoIds, workOrder.photoIds)} />
    </>
  );
}

function DetailRow({
  icon,
  text,
  onPress,
}: {
  icon: IconName;
  text: string;
  onPress?: () => void;
}) {
  const styles = useStyles();
  const content = (
    <>
      <Icon name={icon} />
      <AppText style={styles.detailText}>{text}</AppText>
    </>
  );
  if (!onPress) return <View style={styles.detailRow}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.detailRow}>
      {content}
      <Icon name="chevron-right" />
    </Touchable>
  );
}
