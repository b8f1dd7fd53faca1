import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../../theme';
import type { AnswerProps } from '../itemProps';
import { useStyles } from './answerStyles';
import { NotApplicableButton } from './OptionButton';

type FieldRowProps = PropsWithChildren<Omit<AnswerProps, 'isFailing'>>;

/** A field with N/A beside it, or below it when text is large. */
export function FieldRow({ draftId, item, answer, children }: FieldRowProps) {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <View style={[styles.options, styles.fieldRow]}>
      <View style={styles.fieldCell}>{children}</View>
      <NotApplicableButton
        draftId={draftId}
        item={item}
        isSelected={answer.type === 'not_applicable'}
        width={isLargeText ? 'fullWidth' : 'fixedWidth'}
      />
    </View>
  );
}
