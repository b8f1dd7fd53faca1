import { Button, NativeSelect, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { mdiFileChartOutline } from '@mdi/js';
import { CALENDAR_PERIODS, type DateRange, getCalendarDateRange, isStaff } from '@tallywalk/core';
import countBy from 'lodash/countBy.js';
import { buildUrl } from '../../api/client';
import { useCurrentUser } from '../../api/session';
import { Icon } from '../../components/Icon';
import { SearchableSelect } from '../../components/SearchableSelect';
import type { ReportFilters } from '../../filters/inspectionFilters';
import { resolveDateRange } from '../../filters/rangeFilter';
import { FormDialog } from '../../forms/FormDialog';
import { useDownload } from '../../hooks/useDownload';
import { useI18n } from '../../hooks/useI18n';
import { useNowMs } from '../../hooks/useNowMs';
import { useOwnSites } from '../../hooks/useOwnSites';
import { listDistinctNames } from '../setup/common/listDistinctNames';

type ReviewSubject = Pick<ReportFilters, 'clientName' | 'siteId'>;

const ALL_SITES_KEY = 'all';

function getSubjectKey({ siteId, clientName }: ReviewSubject): string {
  return siteId ?? (clientName ? `client:${clientName}` : ALL_SITES_KEY);
}

interface ReviewDialogProps {
  title: string;
  filters: ReportFilters;
  onSubmit: (query: ReviewSubject & DateRange) => void;
  onClose: () => void;
}

function ReviewDialog({ title, filters, onSubmit, onClose }: ReviewDialogProps) {
  const { t, timeZone, formatPeriod } = useI18n();
  const nowMs = useNowMs();
  const sites = useOwnSites();
  const isForStaff = isStaff(useCurrentUser().role);
  const clientNames = listDistinctNames(sites.map((site) => site.clientName));
  const siteCountByClient = countBy(sites, 'clientName');
  const hasSeveralClients = isForStaff && Object.keys(siteCountByClient).length > 1;
  const filteredKey = getSubjectKey(filters);

  const shownRange = resolveDateRange(filters, nowMs, timeZone);
  const ranges = [
    ...CALENDAR_PERIODS.map((period) => getCalendarDateRange(period, nowMs, timeZone)),
    shownRange,
  ];
  const rangeByLabel = new Map(ranges.map((range) => [formatPeriod(range), range]));
  const hasChosenRange = Boolean(filters.days ?? filters.from);

  const form = useForm({
    initialValues: {
      // Staff choose a review of several clients on purpose, so that none is sent to a client by mistake.
      subjectKey: hasSeveralClients && filteredKey === ALL_SITES_KEY ? null : filteredKey,
      period: formatPeriod(
        hasChosenRange ? shownRange : getCalendarDateRange('lastMonth', nowMs, timeZone),
      ),
    },
    validate: { subjectKey: (key) => (key ? null : t('console.review.subjectRequired')) },
  });

  return (
    <FormDialog
      title={title}
      submitLabel={t('console.review.download')}
      onClose={onClose}
      onSubmit={form.onSubmit(({ subjectKey, period }) =>
        onSubmit({
          ...(rangeByLabel.get(period) ?? shownRange),
          clientName: clientNames.find(
            (clientName) => getSubjectKey({ clientName }) === subjectKey,
          ),
          siteId: sites.find(({ id }) => id === subjectKey)?.id,
        }),
      )}
    >
      <Text>
        {isForStaff ? t('console.review.staffDescription') : t('console.review.description')}
      </Text>
      {sites.length > 1 && (
        <SearchableSelect
          label={t('console.review.subject')}
          description={
            hasSeveralClients &&
            form.values.subjectKey === ALL_SITES_KEY &&
            t('console.review.severalClients')
          }
          inputWrapperOrder={['label', 'input', 'error', 'description']}
          data={[
            { value: ALL_SITES_KEY, label: t('console.review.allSites') },
            ...clientNames.map((clientName) => ({
              value: getSubjectKey({ clientName }),
              label: t('console.siteAccess.clientSites', {
                clientName,
                siteCount: siteCountByClient[clientName] ?? 0,
              }),
            })),
            ...sites.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          {...form.getInputProps('subjectKey')}
        />
      )}
      <NativeSelect
        label={t('console.review.period')}
        description={t('console.review.periodHint')}
        data={[...rangeByLabel.keys()]}
        {...form.getInputProps('period')}
      />
    </FormDialog>
  );
}

/** `filters` are those of the URL. Where they have no dates, the review is of last month. */
export function ReviewButton({ filters }: { filters: ReportFilters }) {
  const { t } = useI18n();
  const [isOpen, dialog] = useDisclosure();
  const download = useDownload();
  const title = isStaff(useCurrentUser().role)
    ? t('console.review.action')
    : t('console.review.ownAction');
  return (
    <>
      <Button leftSection={<Icon path={mdiFileChartOutline} />} onClick={dialog.open}>
        {title}
      </Button>
      {isOpen && (
        <ReviewDialog
          title={title}
          filters={filters}
          onClose={dialog.close}
          onSubmit={(query) => {
            dialog.close();
            download.mutate(buildUrl('/reports/pdf', { ...query }));
          }}
        />
      )}
    </>
  );
}
