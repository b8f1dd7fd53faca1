import { hasPermission, isStaff, type User } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { AppContext } from '../../context';
import type { EmailDeliveryRow } from '../../db/schema';
import { createReaderI18n, type ServerI18n } from '../../i18n';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { getOrganisation } from '../setup/setupQueries';
import { findUserRecipient } from '../users/userRecipients';
import { createPasswordLink, LINK_LIFETIMES_MS, type PasswordLinkKind } from './passwordTokens';
import type { UserRow } from '../users/userQueries';

function getAccountEmailText(
  { t }: ServerI18n,
  kind: PasswordLinkKind,
  user: UserRow,
  organisationName: string,
) {
  return kind === 'invitation'
    ? {
        subject: t('server.accountEmail.invitation.subject', { organisationName }),
        heading: t('server.accountEmail.invitation.heading', { name: user.name }),
        introduction: t('server.accountEmail.invitation.introduction', {
          organisationName,
          role: t(`common.roles.${user.role}`).toLowerCase(),
        }),
        buttonLabel: t('server.accountEmail.invitation.button'),
        footer: t('server.accountEmail.invitation.footer', { organisationName }),
      }
    : {
        subject: t('server.accountEmail.reset.subject'),
        heading: t('server.accountEmail.reset.heading'),
        introduction: compact([
          t('server.accountEmail.reset.introduction', { name: user.name }),
          isStaff(user.role) && t('server.accountEmail.reset.phoneNote'),
        ]).join(' '),
        buttonLabel: t('server.accountEmail.reset.button'),
        footer: t('server.accountEmail.reset.footer'),
      };
}

function buildSignInBlocks(
  { t, formatDuration }: ServerI18n,
  { role, email }: Pick<User, 'role' | 'email'>,
  kind: PasswordLinkKind,
  publicUrl: string,
): (EmailBlock | false)[] {
  const duration = formatDuration(LINK_LIFETIMES_MS[kind]);
  const url = `${publicUrl}/console/`;
  const emailField: [string, string] = [t('server.accountEmail.email'), email];
  if (!isStaff(role)) {
    return [
      { type: 'paragraph', text: t('server.accountEmail.clientInstructions', { duration, url }) },
      { type: 'fields', fields: [emailField] },
    ];
  }
  return [
    { type: 'paragraph', text: t('server.accountEmail.instructions', { duration }) },
    { type: 'fields', fields: [[t('server.accountEmail.serverAddress'), publicUrl], emailField] },
    hasPermission(role, 'useConsole') && {
      type: 'paragraph',
      text: t('server.accountEmail.consoleHint', { url }),
    },
  ];
}

async function renderAccountEmail(
  context: AppContext,
  delivery: EmailDeliveryRow,
  kind: PasswordLinkKind,
): ReturnType<EmailRenderer> {
  const { orgId, recipientEmail } = delivery;
  const user = await findUserRecipient(context.db, delivery);
  if (typeof user === 'string') return user;
  if (user.email !== recipientEmail) return 'address_changed';
  if (kind === 'invitation' && user.passwordHash !== null) return 'obsolete';

  const { publicUrl } = context.settings;
  const organisation = await getOrganisation(context.db, orgId);
  const organisationName = organisation.name;
  const i18n = createReaderI18n(organisation, { readerLocale: user.locale });
  const { introduction, buttonLabel, ...emailText } = getAccountEmailText(
    i18n,
    kind,
    user,
    organisationName,
  );
  return renderEmail(i18n, {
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
      ...buildSignInBlocks(i18n, { ...user, email: recipientEmail }, kind, publicUrl),
    ],
  });
}

export const renderInvitationEmail: EmailRenderer = (context, delivery) =>
  renderAccountEmail(context, delivery, 'invitation');

export const renderPasswordResetEmail: EmailRenderer = (context, delivery) =>
  renderAccountEmail(context, delivery, 'password_reset');
