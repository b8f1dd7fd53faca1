import {
  describeNextEscalation,
  formatAnswer,
  getItemOutcomes,
  needsReassignment,
  type WorkOrder,
} from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, Icon, Notice, Touchable, type IconName } from '../../components';
import { useDrafts, useI18n, useInspections, useSetup } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import { useWorkOrderFormatters, useWorkOrderText } from './useWorkOrderText';
import { useStyles } from './workOrderStyles';

const NO_BREAK_SPACE = '\u00A0';

/** Where the work is, who has it, when it is due and what happens if it is late. */
export function WorkOrderDetailsCard({ workOrder }: { workOrder: WorkOrder }) {
  const { t } = useI18n();
  const formatters = useWorkOrderFormatters();
  const { location, otherAssigneeName, due, overdue } = useWorkOrderText(workOrder);
  const users = useSetup((state) => state.activeUsers);
  const isAssigneeInactive = useSetup((state) => needsReassignment(workOrder, state.userById));
  const rule = useSetup((state) =>
    state.escalationRuleById.get(state.siteById.get(workOrder.siteId)?.escalationRuleId ?? ''),
  );
  const nextEscalation = describeNextEscalation(workOrder, rule, { ...formatters, users }) ?? '';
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
      {overdue ? <Notice tone="warning" title={overdue} message={nextEscalation} /> : null}
      <Card>
        <DetailRow icon="map-marker-outline" text={location} />
        <DetailRow icon="account-outline" text={assignee} />
        <DetailRow icon="clock-outline" text={due} />
        {!overdue && nextEscalation ? (
          <DetailRow icon="arrow-up-bold-outline" text={nextEscalation} />
        ) : null}
        {workOrder.inspectionId !== null && (
          <SourceRow inspectionId={workOrder.inspectionId} itemId={workOrder.itemId} />
        )}
      </Card>
    </>
  );
}

function SourceRow({ inspectionId, itemId }: { inspectionId: string; itemId: string | null }) {
  const i18n = useI18n();
  const { t } = i18n;
  const navigation = useAppNavigation();
  const inspection = useInspections((state) => state.getInspection(inspectionId));
  const isDraft = useDrafts((state) => state.draftById.has(inspectionId));
  const outcome =
    inspection &&
    getItemOutcomes(inspection, inspection.results).find(
      (candidate) => candidate.itemId === itemId,
    );
  return (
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
      onPress={isDraft ? undefined : () => navigation.push('InspectionDetail', { inspectionId })}
    />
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
