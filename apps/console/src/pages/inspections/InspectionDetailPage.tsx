import { Button, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiDownload } from '@mdi/js';
import { hasPermission, type Inspection, isStaff, isVoided } from '@tallywalk/core';
import { useQuery } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { createInspectionQuery } from '../../api/inspections';
import { useCurrentUser } from '../../api/session';
import { useReferencedRecords } from '../../api/useReferencedRecords';
import { Icon } from '../../components/Icon';
import { PageHeader } from '../../components/PageHeader';
import { RecordContent } from '../../components/RecordContent';
import { SplitLayout } from '../../components/SplitLayout';
import { TextLink } from '../../components/TextLink';
import { getInspectionsUrl } from '../../filters/inspectionFilters';
import { useAreaNames } from '../../hooks/useAreaNames';
import { useDownload } from '../../hooks/useDownload';
import { type ConsoleTranslate, useI18n } from '../../hooks/useI18n';
import { useNames } from '../../hooks/useNames';
import { InspectionSummaryCard } from './InspectionSummaryCard';
import { InspectionWorkOrdersCard } from './InspectionWorkOrdersCard';
import { ItemOutcomesCard } from './ItemOutcomesCard';
import { RecipientsCard } from './RecipientsCard';
import { VoidDialog } from './VoidDialog';
import { VoidNotice } from './VoidNotice';

function createListLink(t: ConsoleTranslate) {
  return { to: '/inspections', label: t('console.navigation.inspections') };
}

function InspectionDetail({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const { getSiteName } = useNames();
  const { getAreaName } = useAreaNames();
  const { role } = useCurrentUser();
  const download = useDownload();
  const [isVoidDialogOpen, voidDialog] = useDisclosure();
  useReferencedRecords([inspection]);
  const { id, siteId, areaId } = inspection;
  return (
    <>
      <PageHeader
        title={getAreaName(areaId)}
        subtitle={
          <>
            {getSiteName(siteId)}
            <span data-print="hidden">
              {' · '}
              <TextLink to={getInspectionsUrl({ siteId, areaId })} underline="always" fw={400}>
                {t('console.inspections.areaLink')}
              </TextLink>
            </span>
          </>
        }
        backLink={createListLink(t)}
        actions={
          <>
            {hasPermission(role, 'voidInspections') && !isVoided(inspection) && (
              <Button variant="outline" onClick={voidDialog.open}>
                {t('console.voiding.open')}
              </Button>
            )}
            <Button
              leftSection={<Icon path={mdiDownload} />}
              loading={download.isPending}
              onClick={() => download.mutate(`/inspections/${id}/pdf`)}
            >
              {t('console.downloads.pdf')}
            </Button>
          </>
        }
      />
      {isVoidDialogOpen && <VoidDialog inspection={inspection} onClose={voidDialog.close} />}
      <VoidNotice inspection={inspection} />
      <InspectionSummaryCard inspection={inspection} />
      {isStaff(role) ? (
        <SplitLayout>
          <ItemOutcomesCard inspection={inspection} />
          <Stack>
            <InspectionWorkOrdersCard inspectionId={id} />
            <RecipientsCard inspection={inspection} />
          </Stack>
        </SplitLayout>
      ) : (
        <ItemOutcomesCard inspection={inspection} />
      )}
    </>
  );
}

export function InspectionDetailPage() {
  const { t } = useI18n();
  const { id = '' } = useParams();
  const query = useQuery(createInspectionQuery(id));
  return (
    <RecordContent query={query} recordKind="inspection" listLink={createListLink(t)}>
      {(inspection) => <InspectionDetail key={inspection.id} inspection={inspection} />}
    </RecordContent>
  );
}
