import { Checkbox, NativeSelect, PasswordInput, TextInput } from '@mantine/core';
import { LIMITS, type Role, ROLE_LABELS, ROLES, type User, userBodySchema } from '@tallywalk/core';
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
};

export function UserDialog({ user, onClose }: { user?: User; onClose: () => void }) {
  const { form, handleSubmit, isSaving, conflicts } = useSetupForm({
    record: user,
    createValues: (record) => ({
      name: record?.name ?? '',
      email: record?.email ?? '',
      role: record?.role ?? 'inspector',
      setsPassword: false,
      password: '',
    }),
    bodySchema: userBodySchema,
    buildBody: ({ setsPassword, password, ...profile }, base) => ({
      ...profile,
      active: base?.active ?? true,
      password: setsPassword ? password : null,
    }),
    fieldMergers: {
      email: (edits) => mergeValue(edits, `E-mail: ${edits.stored}`),
      role: (edits) => mergeValue(edits, `Role: ${ROLE_LABELS[edits.stored]}`),
    },
    saveRecord: useSaveUser(),
    getSuccessMessage: ({ name, email }, { setsPassword }) =>
      user || setsPassword ? `${name} is saved` : `An invitation is on its way to ${email}`,
    onSaved: onClose,
  });
  const { role, setsPassword } = form.values;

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
      <TextInput label="E-mail" type="email" autoComplete="off" {...form.getInputProps('email')} />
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
