import {
  getItemOutcomes,
  type Inspection,
  type ItemOutcome,
  type Translate,
} from '@tallywalk/core';
import partition from 'lodash/partition.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { CardList, SectionHeading, UnsentNotice } from '../../components';
import { useI18n, usePermission } from '../../hooks';
import { useStyles } from './inspectionDetailStyles';
import { OutcomeCard } from './OutcomeCard';
import { RecipientsCard } from './RecipientsCard';
import { SummaryCard } from './SummaryCard';

type ReportRow =
  | { type: 'heading'; title: string }
  | { type: 'outcome'; outcome: ItemOutcome }
  | { type: 'recipients' };

function createItemSection(title: string, outcomes: ItemOutcome[]): ReportRow[] {
  if (outcomes.length === 0) return [];
  return [
    { type: 'heading', title },
    ...outcomes.map((outcome) => ({ type: 'outcome' as const, outcome })),
  ];
}

function createReportRows(
  t: Translate<'phone'>,
  inspection: Inspection,
  showsRecipients: boolean,
): ReportRow[] {
  const [failingOutcomes, otherOutcomes] = partition(
    getItemOutcomes(inspection, inspection.results),
    (outcome) => outcome.isFailing,
  );
  const recipientRows: ReportRow[] = [
    { type: 'heading', title: t('phone.inspectionDetail.recipients') },
    { type: 'recipients' },
  ];
  return [
    ...createItemSection(t('phone.inspectionDetail.failingItems'), failingOutcomes),
    ...(showsRecipients ? recipientRows : []),
    ...createItemSection(
      failingOutcomes.length > 0
        ? t('phone.inspectionDetail.otherItems')
        : t('phone.inspectionDetail.allItems'),
      otherOutcomes,
    ),
  ];
}

export function InspectionReport({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const styles = useStyles();
  const showsRecipients = usePermission('readRecipients');
  const rows = useMemo(
    () => createReportRows(t, inspection, showsRecipients),
    [t, inspection, showsRecipients],
  );
  return (
    <CardList
      tabIndex={0}
      data={rows}
      getItemType={(row) => row.type}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <SummaryCard inspection={inspection} />
          <UnsentNotice recordId={inspection.id} />
        </View>
      }
      renderItem={({ item: row }) => {
        switch (row.type) {
          case 'heading':
            return <SectionHeading title={row.title} />;
          case 'outcome':
            return <OutcomeCard inspectionId={inspection.id} outcome={row.outcome} />;
          case 'recipients':
            return <RecipientsCard inspection={inspection} />;
        }
      }}
    />
  );
}
