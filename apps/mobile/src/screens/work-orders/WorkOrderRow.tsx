import { formatOrderNumber } from '@tallywalk/core';
import { View } from 'react-native';
import { AppText, Card, joinDetails } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import type { LocalWorkOrder } from '../../store/workOrdersState';
import { useWorkOrderText } from './useWorkOrderText';
import { WorkOrderChips } from './WorkOrderChips';

export function WorkOrderRow({ workOrder }: { workOrder: LocalWorkOrder }) {
  const navigation = useAppNavigation();
  const { location, otherAssigneeName, due, lateness, isOverdue } = useWorkOrderText(workOrder);
  const number = workOrder.number !== null && formatOrderNumber(workOrder.number);
  return (
    <Card onPress={() => navigation.navigate('WorkOrderDetail', { workOrderId: workOrder.id })}>
      <View>
        <AppText variant="label">{workOrder.title}</AppText>
        <AppText variant="caption">{joinDetails(number, location, otherAssigneeName)}</AppText>
        <AppText variant="caption" color={isOverdue ? 'error' : 'mutedText'}>
          {joinDetails(due, lateness)}
        </AppText>
      </View>
      <WorkOrderChips workOrder={workOrder} />
    </Card>
  );
}
