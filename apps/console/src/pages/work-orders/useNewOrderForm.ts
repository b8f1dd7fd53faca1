import { useForm } from '@mantine/form';
import {
  buildCreateWrite,
  EDITABLE_WORK_ORDER_FIELDS,
  formatDateTimeInput,
  getDefaultDueAt,
  getServiceLevel,
  isActiveStaff,
  requesterSchema,
  workOrderFormSchema,
  type NewWorkOrder,
  type WriteContext,
} from '@tallywalk/core';
import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useSetupData } from '../../api/bootstrap';
import { useWorkOrderWrite } from '../../api/workOrders';
import { useSchemaValidator } from '../../forms/useSchemaValidator';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { parseDueTime } from './DueTimeInput';

const valuesSchema = workOrderFormSchema
  .omit({ dueAt: true })
  .extend({ requester: requesterSchema });

export type NewOrderDefaults = Partial<Omit<NewWorkOrder, 'dueAt' | 'requester' | 'assigneeId'>>;

export function useNewOrderForm(defaults: NewOrderDefaults) {
  const { t } = useI18n();
  const setupData = useSetupData();
  const { timeZone } = setupData.organisation;
  const nowMs = useNowMs();
  const validateValues = useSchemaValidator(valuesSchema);

  function getSiteAssigneeId(siteId: string): string {
    const user = setupData.userById.get(setupData.siteById.get(siteId)?.defaultAssigneeId ?? '');
    return user && isActiveStaff(user) ? user.id : '';
  }

  const {
    title = '',
    description = '',
    siteId = '',
    areaId = null,
    priority = 'normal',
  } = defaults;

  const form = useForm({
    initialValues: {
      ...{ title, description, siteId, areaId, priority },
      assigneeId: getSiteAssigneeId(siteId),
      // `null` until the user chooses one, so that it follows the priority and the site.
      dueAt: null as string | null,
      requester: { name: '', email: '' },
    },
    validate: (values) => ({
      ...validateValues(values),
      ...(values.dueAt !== null &&
        !parseDueTime(values.dueAt, timeZone) && {
          dueAt: t('console.workOrders.incompleteDueTime'),
        }),
    }),
  });
  type Values = typeof form.values;

  const calculateDueAt = (values: Values, startMs: number) =>
    getDefaultDueAt(values.priority, startMs, getServiceLevel(setupData, values.siteId));

  function buildWrite(
    _order: unknown,
    input: Values & { photoIds: string[] },
    context: WriteContext,
  ) {
    const dueAt = parseDueTime(input.dueAt ?? '', timeZone) ?? calculateDueAt(input, context.nowMs);
    const body = buildCreateWrite({ ...defaults, ...input, dueAt }, context);
    // If an earlier attempt arrived and only its reply was lost, this one corrects it.
    return { ...body, changedFields: [...EDITABLE_WORK_ORDER_FIELDS] };
  }

  function selectSite(newSiteId: string | null) {
    const { siteId: previousSiteId, assigneeId } = form.values;
    if (!newSiteId || newSiteId === previousSiteId) return;
    form.setFieldValue('siteId', newSiteId);
    form.setFieldValue('areaId', null);
    if (assigneeId === getSiteAssigneeId(previousSiteId)) {
      form.setFieldValue('assigneeId', getSiteAssigneeId(newSiteId));
    }
  }

  const [id] = useState(() => createId());
  const write = useWorkOrderWrite({ id }, buildWrite);
  const dueText =
    form.values.dueAt ?? formatDateTimeInput(calculateDueAt(form.values, nowMs), timeZone);
  return { form, write, dueText, selectSite };
}
