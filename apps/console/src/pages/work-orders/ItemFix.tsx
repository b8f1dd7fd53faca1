import { Button } from '@mantine/core';
import { mdiCheck, mdiWrenchOutline } from '@mdi/js';
import {
  formatFixStatus,
  getItemWorkOrderDefaults,
  type Inspection,
  isStaff,
  type ItemOutcome,
} from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useCurrentUser } from '../../api/session';
import { createItemFixesQuery } from '../../api/workOrders';
import { Icon } from '../../components/Icon';
import { StatusChip } from '../../components/StatusChip';
import { useI18n } from '../../hooks/useI18n';
import { NewWorkOrderDialog } from './NewWorkOrderDialog';
import { ProofPhotos } from './ProofPhotos';

interface ItemFixProps {
  inspection: Pick<Inspection, 'id' | 'siteId' | 'areaId' | 'voidedAt'>;
  outcome: ItemOutcome;
  /** The item's own photos, which become Before once a fix has After photos. */
  children: ReactNode;
}

/** Says how far the work on a failing item is. Without any, staff can create an order, unless it is voided. */
export function ItemFix({
  inspection: { id: inspectionId, siteId, areaId, voidedAt },
  outcome,
  children,
}: ItemFixProps) {
  const i18n = useI18n();
  const { t } = i18n;
  const { role } = useCurrentUser();
  const fixes = useQuery(createItemFixesQuery(inspectionId)).data?.fixes;
  const [isCreating, setIsCreating] = useState(false);
  const { itemId, label } = outcome;
  const fix = fixes?.find((candidate) => candidate.itemId === itemId);

  return (
    <>
      {fix && (
        <div>
          <StatusChip
            tone={fix.fixedAt ? 'success' : 'warning'}
            icon={fix.fixedAt ? mdiCheck : mdiWrenchOutline}
          >
            {formatFixStatus(i18n, fix)}
          </StatusChip>
        </div>
      )}
      {fix?.photoIds.length ? (
        <ProofPhotos
          caption={label}
          beforePhotoIds={outcome.photoIds}
          afterPhotoIds={fix.photoIds}
        />
      ) : (
        children
      )}
      {fixes && !fix && !voidedAt && isStaff(role) && (
        <div data-print="hidden">
          <Button
            variant="outline"
            leftSection={<Icon path={mdiWrenchOutline} />}
            aria-label={`${t('console.newWorkOrder.create')}: ${label}`}
            onClick={() => setIsCreating(true)}
          >
            {t('console.newWorkOrder.create')}
          </Button>
        </div>
      )}
      {isCreating && (
        <NewWorkOrderDialog
          defaults={{ ...getItemWorkOrderDefaults(outcome), inspectionId, itemId, siteId, areaId }}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
