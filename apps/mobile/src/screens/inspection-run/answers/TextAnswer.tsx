import { useI18n, useUserStores } from '../../../hooks';
import type { AnswerProps } from '../itemProps';
import { NoteField } from '../NoteField';
import { useStyles } from './answerStyles';
import { FieldRow } from './FieldRow';

export function TextAnswer(props: AnswerProps<'text'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const { drafts } = useUserStores();
  const { draftId, item, answer } = props;
  return (
    <FieldRow {...props}>
      <NoteField
        aria-label={item.label}
        placeholder={t('phone.items.textPlaceholder')}
        value={answer.type === 'text' ? answer.value : ''}
        onChangeText={(value) =>
          drafts.getState().setAnswer(draftId, item.id, { type: 'text', value })
        }
        style={styles.textInput}
      />
    </FieldRow>
  );
}
