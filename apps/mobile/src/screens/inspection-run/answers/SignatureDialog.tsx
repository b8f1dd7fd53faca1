import { LIMITS } from '@tallywalk/core';
import noop from 'lodash/noop.js';
import { createContext, useState, type PropsWithChildren } from 'react';
import {
  AppDialog,
  AppText,
  Button,
  describeExcessText,
  Notice,
  TextField,
} from '../../../components';
import { useI18n, useUserStores } from '../../../hooks';
import type { AnswerProps } from '../itemProps';
import { SignaturePad } from './SignaturePad';

type SignatureTarget = AnswerProps<'signature'>;

export const OpenSignatureDialogContext = createContext<(target: SignatureTarget) => void>(noop);

/** Holds the dialog outside the list, which can recycle the item's card when the keyboard opens. */
export function SignatureDialogHost({ children }: PropsWithChildren) {
  const [target, setTarget] = useState<SignatureTarget | null>(null);
  return (
    <OpenSignatureDialogContext value={setTarget}>
      {children}
      {target && <SignatureDialog {...target} onClose={() => setTarget(null)} />}
    </OpenSignatureDialogContext>
  );
}

function SignatureDialog({
  draftId,
  item,
  answer,
  onClose,
}: SignatureTarget & { onClose: () => void }) {
  const { t } = useI18n();
  const { drafts } = useUserStores();
  const stored = answer.type === 'signature' ? answer : { value: '', signaturePath: null };
  const [name, setName] = useState(stored.value);
  const [signaturePath, setSignaturePath] = useState(stored.signaturePath);
  const [showsErrors, setShowsErrors] = useState(false);
  const value = name.trim();
  const nameError = value
    ? describeExcessText(t, value, LIMITS.nameLength)
    : t('phone.items.signature.nameMissing');
  const hasChanges = value !== stored.value || signaturePath !== stored.signaturePath;

  function saveSignature() {
    if (nameError || !signaturePath) return setShowsErrors(true);
    drafts.getState().setAnswer(draftId, item.id, { type: 'signature', value, signaturePath });
    onClose();
  }

  return (
    <AppDialog
      title={t('phone.items.signature.title')}
      // A stroke that starts outside the dialog must not discard the signature.
      onDismiss={hasChanges ? saveSignature : onClose}
      actions={
        <>
          <Button variant="outlined" label={t('phone.actions.cancel')} onPress={onClose} />
          <Button label={t('phone.fields.done')} onPress={saveSignature} />
        </>
      }
    >
      <AppText variant="label">{item.label}</AppText>
      <TextField
        label={t('phone.items.signature.name')}
        defaultValue={stored.value}
        error={showsErrors ? nameError : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={setName}
      />
      <SignaturePad initialPath={stored.signaturePath} onChange={setSignaturePath} />
      {showsErrors && !signaturePath && (
        <Notice tone="error" message={t('phone.items.signature.drawingMissing')} />
      )}
    </AppDialog>
  );
}
