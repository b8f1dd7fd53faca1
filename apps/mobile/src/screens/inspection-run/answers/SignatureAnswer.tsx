import { use } from 'react';
import { AppText, Icon, SignatureDrawing, Touchable } from '../../../components';
import { useI18n } from '../../../hooks';
import type { AnswerProps } from '../itemProps';
import { useStyles } from './answerStyles';
import { FieldRow } from './FieldRow';
import { OpenSignatureDialogContext } from './SignatureDialog';

export function SignatureAnswer(props: AnswerProps<'signature'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const openDialog = use(OpenSignatureDialogContext);
  const { answer, item } = props;
  const signature = answer.type === 'signature' ? answer : null;
  return (
    <FieldRow {...props}>
      <Touchable
        aria-label={
          signature
            ? t('phone.items.signature.signedLabel', {
                itemLabel: item.label,
                name: signature.value,
              })
            : t('phone.items.signature.openLabel', { itemLabel: item.label })
        }
        onPress={() => openDialog(props)}
        style={[styles.field, styles.signatureButton]}
      >
        {signature?.signaturePath ? (
          <SignatureDrawing path={signature.signaturePath} style={styles.signaturePreview} />
        ) : (
          <Icon name="draw" />
        )}
        <AppText
          variant="label"
          color={signature ? 'text' : 'primary'}
          numberOfLines={1}
          style={styles.signerName}
        >
          {signature?.value ?? t('phone.items.signature.open')}
        </AppText>
      </Touchable>
    </FieldRow>
  );
}
