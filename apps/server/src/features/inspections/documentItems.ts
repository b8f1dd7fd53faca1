import {
  formatAnswer,
  formatFixStatus,
  formatLimits,
  needsAttention,
  type FixStatus,
  type ItemOutcome,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import lowerFirst from 'lodash/lowerFirst.js';
import sortBy from 'lodash/sortBy.js';
import type { ServerI18n } from '../../i18n';

export interface DocumentChip {
  text: string;
  /** Names a `PALETTE` colour that has a tint. */
  tone: 'primary' | 'success' | 'warning' | 'error';
}

/** One item, as the score e-mail, the recipient's page and the PDF word it. A text may be empty. */
export interface DocumentItem extends Pick<ItemOutcome, 'label' | 'note' | 'photoIds'> {
  /** Under the label: its section where that is not the heading, and a number's limits. */
  caption: string;
  /** "Critical", and what is missing. */
  tags: DocumentChip[];
  /** Beside the label. `null` for a choice, a text or a signature, which has `answerText`. */
  answerChip: DocumentChip | null;
  answerText: string;
  signaturePath: string | null;
  reasons: string;
  /** How far the work on a failing item is, with the After photos. */
  fix: { chip: DocumentChip; photoIds: string[] } | null;
}

type FixByItemId = Partial<Record<string, FixStatus>>;

function formatLongAnswer(i18n: ServerI18n, outcome: ItemOutcome): string {
  const { answer, photoIds } = outcome;
  if (answer.type === 'signature') {
    const isSigned = answer.signaturePath !== null || photoIds.length > 0;
    const messageName = isSigned ? 'signedBy' : 'nameWithoutSignature';
    return i18n.t(`server.inspectionReport.${messageName}`, { name: answer.value });
  }
  return answer.type === 'choice' || answer.type === 'text' ? formatAnswer(i18n, outcome) : '';
}

export function createDocumentItem(i18n: ServerI18n, outcome: ItemOutcome): DocumentItem {
  const { t } = i18n;
  const { item, label, answer, note, photoIds, missing, isCriticalFailure } = outcome;
  const limits = item.type === 'number' && formatLimits(i18n, item);
  const answerText = formatLongAnswer(i18n, outcome);
  const answeredTone = answer.type === 'unanswered' ? 'warning' : 'primary';
  const tone = needsAttention(outcome) ? 'error' : answeredTone;
  return {
    label,
    caption: limits ? t('server.inspectionReport.limits', { limits: lowerFirst(limits) }) : '',
    tags: compact<DocumentChip>([
      item.isCritical && {
        text: t('common.items.critical'),
        tone: isCriticalFailure ? 'error' : 'primary',
      },
      missing && { text: t(`common.items.missing.${missing}`), tone: 'warning' },
    ]),
    answerChip: answerText ? null : { text: formatAnswer(i18n, outcome), tone },
    answerText,
    signaturePath: answer.type === 'signature' ? answer.signaturePath : null,
    reasons: outcome.reasons.join(', '),
    note,
    photoIds,
    fix: null,
  };
}

function describeFix(i18n: ServerI18n, status: FixStatus | undefined): DocumentItem['fix'] {
  if (!status) return null;
  const tone = status.fixedAt ? 'success' : 'warning';
  return { chip: { text: formatFixStatus(i18n, status), tone }, photoIds: status.photoIds };
}

/** Lists `outcomes` outside their sections: critical items first, and each names its section. */
export function createAttentionItems(
  i18n: ServerI18n,
  outcomes: ItemOutcome[],
  fixByItemId: FixByItemId = {},
): DocumentItem[] {
  return sortBy(outcomes, ({ item }) => !item.isCritical).map((outcome) => {
    const item = createDocumentItem(i18n, outcome);
    return {
      ...item,
      caption: compact([outcome.item.section, item.caption]).join(' · '),
      fix: describeFix(i18n, fixByItemId[outcome.itemId]),
    };
  });
}
