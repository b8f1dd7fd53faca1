import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useAreas } from '../../api/areas';
import { useSetupData } from '../../api/bootstrap';
import { useI18n } from '../../hooks/useI18n';
import { PrintLabelsDialog } from './PrintLabelsDialog';

/** Offers those of `siteIds` that have an active area, and renders nothing if none has. */
export function PrintLabelsButton({ siteIds }: { siteIds: string[] }) {
  const { t } = useI18n();
  const { siteById } = useSetupData();
  const { areasBySiteId } = useAreas();
  const [isDialogOpen, dialog] = useDisclosure();
  const printableIds = siteIds.filter(
    (id) => !siteById.get(id)?.archived && areasBySiteId.get(id)?.some((area) => !area.archived),
  );
  if (printableIds.length === 0) return null;
  return (
    <>
      <Button variant="outline" onClick={dialog.open}>
        {t('console.doorLabels.print')}
      </Button>
      {isDialogOpen && <PrintLabelsDialog siteIds={printableIds} onClose={dialog.close} />}
    </>
  );
}
