import { renderInvitationEmail, renderPasswordResetEmail } from './features/accounts/accountEmails';
import { renderTestEmail } from './features/accounts/testEmail';
import type { EmailRenderers } from './features/email/outbox';
import { renderEscalationEmail } from './features/escalation/escalationEmail';
import { renderFormerInspectorEmail } from './features/inspections/formerInspectorEmail';
import { renderScoreEmail } from './features/inspections/scoreEmail';
import { renderVoidNotice } from './features/inspections/voidNotice';
import { renderReviewEmail } from './features/recipient-emails/reviewEmail';
import { renderSummaryEmail } from './features/recipient-emails/summaryEmail';
import { renderMorningEmail } from './features/schedules/morningEmail';
import { renderRequestFixedEmail } from './features/requests/fixedEmail';
import { renderInactiveAssigneeEmail } from './features/work-orders/inactiveAssigneeEmail';
import { renderNotificationEmail } from './features/work-orders/notificationEmail';

/** Handed to the outbox worker, so that `features/email/` imports no other feature. */
export const EMAIL_RENDERERS: EmailRenderers = {
  score: renderScoreEmail,
  daily_summary: renderSummaryEmail,
  monthly_review: renderReviewEmail,
  void_notice: renderVoidNotice,
  work_order: renderNotificationEmail,
  escalation: renderEscalationEmail,
  inactive_assignee: renderInactiveAssigneeEmail,
  former_inspector: renderFormerInspectorEmail,
  morning: renderMorningEmail,
  request_fixed: renderRequestFixedEmail,
  invitation: renderInvitationEmail,
  password_reset: renderPasswordResetEmail,
  test: renderTestEmail,
};
