import { renderInvitationEmail, renderPasswordResetEmail } from './features/accounts/accountEmails';
import { renderTestEmail } from './features/accounts/testEmail';
import type { EmailRenderers } from './features/email/outbox';
import { renderEscalationEmail } from './features/escalation/escalationEmail';
import { renderScoreEmail } from './features/inspections/scoreEmail';
import { renderNotificationEmail } from './features/work-orders/notificationEmail';

/** Handed to the outbox worker, so that `features/email/` imports no other feature. */
export const EMAIL_RENDERERS: EmailRenderers = {
  score: renderScoreEmail,
  work_order: renderNotificationEmail,
  escalation: renderEscalationEmail,
  invitation: renderInvitationEmail,
  password_reset: renderPasswordResetEmail,
  test: renderTestEmail,
};
