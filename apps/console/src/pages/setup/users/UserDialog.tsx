import { Checkbox, NativeSelect, PasswordInput, TextInput } from '@mantine/core';
import { LIMITS, type Role, ROLE_LABELS, ROLES, type User, userBodySchema } from '@tallywalk/core';
import { useCurrentUser } from '../../../api/session';
import { FormDialog } from '../../../forms/FormDialog';
import { mergeValue } from '../common/mergeEdits';
import { MergeNotice } from '../common/MergeNotice';
import { useSetupForm } from '../common/useSetupForm';
import { useSaveUser } from './userQueries';

const DESCRIPTION_BY_ROLE: Record<Role, string> = {
  inspector: 'Runs inspections and raises work orders, in the phone app.',
  assignee: 'Receives work orders and completes them, in the phone app.',
  supervisor: 'Inspects, manages every work order, and reads the reports here.',
  admin: 'Does all that a supervisor does, and changes the set-up.',
  client: 'Reads the reports and inspections of their own sites here.',
};

interface UserDialogProps {
  user?: User;
  /** The user has no password yet, so a new address always gets an invitation. */
  isInvited?: boolean;
  onClose: () => void;
}

export function UserDialog({ user, isInvited, onClose }: UserDialogProps) {
  const isOwnAccount = useCurrentUser().id === user?.id;
  const isNewAddress = (email: string) =>
    !isOwnAccount && email.trim().toLowerCase() !== user?.email;
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: user,
    createValues: (record) => ({
      name: record?.name ?? '',
      email: record?.email ?? '',
      role: record?.role ?? 'inspector',
      setsPassword: false,
      password: '',
      sendsInvitation: true,
    }),
    bodySchema: userBodySchema,
    buildBody: ({ setsPassword, password, sendsInvitation, ...profile }, base) => ({
      ...profile,
      active: base?.active ?? true,
      password: setsPassword ? password : null,
      keepsPassword: !sendsInvitation,
    }),
    fieldMergers: {
      email: (edits) => mergeValue(edits, `E-mail: ${edits.stored}`),
      role: (edits) => mergeValue(edits, `Role: ${ROLE_LABELS[edits.stored]}`),
    },
    saveRecord: useSaveUser(),
    getSuccessMessage: ({ name, email, active }, { setsPassword, sendsInvitation }) =>
      active && isNewAddress(email) && sendsInvitation && !setsPassword
        ? `An invitation is on its way to ${email}`
        : `${name} is saved`,
    onSaved: onClose,
  });
  const { email, role, setsPassword } = form.values;

  return (
    <FormDialog
      title={user ? 'Edit user' : 'Add user'}
      submitLabel={user || setsPassword ? 'Save' : 'Send invitation'}
      isSaving={isSaving}
      isDirty={form.isDirty()}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <MergeNotice conflicts={conflicts} />
      <TextInput label="Name" autoComplete="off" data-autofocus {...form.getInputProps('name')} />
      <TextInput
        label="E-mail"
        inputMode="email"
        autoComplete="off"
        {...form.getInputProps('email')}
      />
      {user && isNewAddress(email) && !isInvited && !setsPassword && (
        <Checkbox
          label={
            user.active
              ? 'Sign them out, and invite the new address'
              : 'Sign them out, and clear their password'
          }
          description="The old password stops working. Untick this only if both addresses are the same person’s."
          {...form.getInputProps('sendsInvitation', { type: 'checkbox' })}
        />
      )}
      <NativeSelect
        label="Role"
        description={DESCRIPTION_BY_ROLE[role]}
        inputWrapperOrder={['label', 'input', 'error', 'description']}
        data={ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }))}
        {...form.getInputProps('role')}
      />
      <Checkbox
        label={user ? 'Set a new password' : 'Set a first password instead of inviting by e-mail'}
        py={4}
        {...form.getInputProps('setsPassword', { type: 'checkbox' })}
      />
      {setsPassword && (
        <PasswordInput
          label="Password"
          description={`At least ${LIMITS.minPasswordLength} characters. Tell them yourself: it isn’t e-mailed.${user ? ' They will be signed out everywhere.' : ''}`}
          autoComplete="new-password"
          {...form.getInputProps('password')}
        />
      )}
    </FormDialog>
  );
}
