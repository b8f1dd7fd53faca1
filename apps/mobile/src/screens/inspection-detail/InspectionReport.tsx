import { getItemOutcomes, type Inspection, type ItemOutcome } from '@tallywalk/core';
import partition from 'lodash/partition.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { CardList, SectionHeading, UnsentNotice } from '../../components';
import { DETAIL_STRINGS } from '../../constants/strings/inspectionDetail';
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

function createReportRows(inspection: Inspection): ReportRow[] {
  const [failingOutcomes, otherOutcomes] = partition(
    getItemOutcomes(inspection, inspection.results),
    (outcome) => outcome.isFailing,
  );
  return [
    ...createItemSection(DETAIL_STRINGS.failingItems, failingOutcomes),
    { type: 'heading', title: DETAIL_STRINGS.recipients },
    { type: 'recipients' },
    ...createItemSection(
      failingOutcomes.length > 0 ? DETAIL_STRINGS.otherItems : DETAIL_STRINGS.allItems,
      otherOutcomes,
    ),
  ];
}

export function InspectionReport({ inspection }: { inspection: Inspection }) {
  const styles = useStyles();
  const rows = useMemo(() => createReportRows(inspection), [inspection]);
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
