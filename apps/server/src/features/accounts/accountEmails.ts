import { formatDuration, hasPermission, ROLE_LABELS } from '@tallywalk/core';
import type { AppContext } from '../../context';
import type { EmailDeliveryRow } from '../../db/schema';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { getOrganisation } from '../setup/setupQueries';
import { createPasswordLink, LINK_LIFETIMES_MS, type PasswordLinkKind } from './passwordTokens';
import { getUserRow, type UserRow } from './userQueries';

function getAccountEmailText(kind: PasswordLinkKind, user: UserRow, organisationName: string) {
  return kind === 'invitation'
    ? {
        subject: `You’re invited to join ${organisationName} on Tallywalk`,
        heading: `Welcome, ${user.name}`,
        introduction: `${organisationName} uses Tallywalk for inspections and work orders. Your role is ${ROLE_LABELS[user.role].toLowerCase()}. To start, choose a password.`,
        buttonLabel: 'Choose a password',
        footer: `You got this because an admin of ${organisationName} added you. If that is a mistake, ignore it.`,
      }
    : {
        subject: 'Reset your Tallywalk password',
        heading: 'Reset your password',
        introduction: `Hello ${user.name}. A new password signs you out on every device. Work saved on your phone stays there, and is sent when you sign in again.`,
        buttonLabel: 'Choose a new password',
        footer: 'If you didn’t ask for this, ignore it. Your password stays as it is.',
      };
}

async function renderAccountEmail(
  context: AppContext,
  { orgId, userId, recipientEmail }: EmailDeliveryRow,
  kind: PasswordLinkKind,
): ReturnType<EmailRenderer> {
  if (userId === null) return 'obsolete';
  const user = await getUserRow(context.db, { orgId, id: userId });
  if (user.deactivatedAt !== null) return 'user_deactivated';
  if (user.email !== recipientEmail) return 'address_changed';
  if (kind === 'invitation' && user.passwordHash !== null) return 'obsolete';

  const { publicUrl } = context.settings;
  const { name: organisationName } = await getOrganisation(context.db, orgId);
  const { introduction, buttonLabel, ...emailText } = getAccountEmailText(
    kind,
    user,
    organisationName,
  );
  return renderEmail({
    ...emailText,
    to: user.email,
    organisationName,
    blocks: [
      { type: 'paragraph', text: introduction },
      {
        type: 'button',
        label: buttonLabel,
        url: await createPasswordLink(context, { ...user, email: recipientEmail }, kind),
      },
      {
        type: 'paragraph',
        text: `The link works once, for ${formatDuration(LINK_LIFETIMES_MS[kind])}. With your password set, open the Tallywalk app on your phone and sign in. Enter the server address if the app asks for it. If you don’t have the app, ask your admin.`,
      },
      {
        type: 'fields',
        fields: [
          ['Server address', publicUrl],
          ['E-mail', user.email],
        ],
      },
      hasPermission(user.role, 'useConsole') && {
        type: 'paragraph',
        text: `For reports, you can also sign in on a computer at ${publicUrl}/console/`,
      },
    ],
  });
}

export const renderInvitationEmail: EmailRenderer = (context, delivery) =>
  renderAccountEmail(context, delivery, 'invitation');

export const renderPasswordResetEmail: EmailRenderer = (context, delivery) =>
  renderAccountEmail(context, delivery, 'password_reset');
