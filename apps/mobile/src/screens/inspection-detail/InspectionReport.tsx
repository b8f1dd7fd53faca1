import {
  evaluateInspection,
  type Inspection,
  type InspectionEvaluation,
  type ItemOutcome,
  type SectionEvaluation,
  type Translate,
} from '@tallywalk/core';
import reject from 'lodash/reject.js';
import { useMemo } from 'react';
import { View } from 'react-native';
import { CardList, ResultNotices, SectionHeading, UnsentNotice } from '../../components';
import { useI18n, usePermission } from '../../hooks';
import { useStyles } from './inspectionDetailStyles';
import { OutcomeCard } from './OutcomeCard';
import { RecipientsCard } from './RecipientsCard';
import { SectionScoresCard } from './SectionScoresCard';
import { SummaryCard } from './SummaryCard';

type ReportRow =
  | { type: 'heading'; title: string }
  | { type: 'outcome'; outcome: ItemOutcome }
  | { type: 'sections'; sections: SectionEvaluation[] }
  | { type: 'recipients' };

const isFailingOrIncomplete = ({ isFailing, missing }: ItemOutcome) =>
  isFailing || missing !== null;

function createItemSection(title: string, outcomes: ItemOutcome[]): ReportRow[] {
  if (outcomes.length === 0) return [];
  return [
    { type: 'heading', title },
    ...outcomes.map((outcome) => ({ type: 'outcome' as const, outcome })),
  ];
}

function createReportRows(
  t: Translate<'phone'>,
  { outcomes, sections }: InspectionEvaluation,
  showsRecipients: boolean,
): ReportRow[] {
  const failingOutcomes = outcomes.filter(isFailingOrIncomplete);
  const otherTitle =
    failingOutcomes.length > 0 || sections.length > 1
      ? t('phone.inspectionDetail.otherItems')
      : t('phone.inspectionDetail.allItems');
  const scoredSections = sections.filter(({ heading, score }) => heading !== null && score);
  const sectionRows: ReportRow[] = [
    { type: 'heading', title: t('phone.inspectionDetail.sections') },
    { type: 'sections', sections: scoredSections },
  ];
  const recipientRows: ReportRow[] = [
    { type: 'heading', title: t('phone.inspectionDetail.recipients') },
    { type: 'recipients' },
  ];
  return [
    ...createItemSection(t('phone.inspectionDetail.failingItems'), failingOutcomes),
    ...(scoredSections.length > 0 ? sectionRows : []),
    ...(showsRecipients ? recipientRows : []),
    ...sections.flatMap((section) =>
      createItemSection(
        section.heading ?? otherTitle,
        reject(section.outcomes, isFailingOrIncomplete),
      ),
    ),
  ];
}

export function InspectionReport({ inspection }: { inspection: Inspection }) {
  const { t } = useI18n();
  const styles = useStyles();
  const showsRecipients = usePermission('readRecipients');
  const evaluation = useMemo(
    () => evaluateInspection(inspection, inspection.results),
    [inspection],
  );
  const rows = useMemo(
    () => createReportRows(t, evaluation, showsRecipients),
    [t, evaluation, showsRecipients],
  );
  return (
    <CardList
      tabIndex={0}
      data={rows}
      getItemType={(row) => row.type}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <SummaryCard inspection={inspection} />
          <ResultNotices evaluation={evaluation} />
          <UnsentNotice recordId={inspection.id} />
        </View>
      }
      renderItem={({ item: row }) => {
        switch (row.type) {
          case 'heading':
            return <SectionHeading title={row.title} />;
          case 'outcome':
            return (
              <OutcomeCard
                inspection={inspection}
                outcome={row.outcome}
                showsSection={isFailingOrIncomplete(row.outcome)}
              />
            );
          case 'sections':
            return <SectionScoresCard sections={row.sections} />;
          case 'recipients':
            return <RecipientsCard inspection={inspection} />;
        }
      }}
    />
  );
}
