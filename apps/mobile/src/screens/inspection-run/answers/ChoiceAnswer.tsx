import xor from 'lodash/xor.js';
import { View } from 'react-native';
import { useI18n, useUserStores } from '../../../hooks';
import type { AnswerProps } from '../itemProps';
import { useStyles } from './answerStyles';
import { NotApplicableButton, OptionButton } from './OptionButton';
import { useOptionWidths } from './useOptionWidths';

export function ChoiceAnswer({ draftId, item, answer }: AnswerProps<'choice'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const { drafts } = useUserStores();
  const { label: itemLabel, options, allowsMultiple } = item;
  const [optionWidth, notApplicableWidth] = useOptionWidths(options);
  const chosenOptions = answer.type === 'choice' ? answer.value : [];

  function selectOption(option: string) {
    const value = allowsMultiple ? xor(chosenOptions, [option]) : [option];
    drafts.getState().setAnswer(draftId, item.id, { type: 'choice', value });
  }

  return (
    <View
      role={allowsMultiple ? 'group' : 'radiogroup'}
      aria-label={itemLabel}
      style={styles.options}
    >
      {options.map((option, optionIndex) => (
        <OptionButton
          key={optionIndex}
          optionIndex={optionIndex}
          label={option}
          accessibilityLabel={t('phone.items.optionLabel', { itemLabel, option })}
          role={allowsMultiple ? 'checkbox' : 'radio'}
          variant="label"
          width={optionWidth}
          selection={chosenOptions.includes(option) ? 'selected' : null}
          onSelect={() => selectOption(option)}
        />
      ))}
      <NotApplicableButton
        draftId={draftId}
        item={item}
        isSelected={answer.type === 'not_applicable'}
        width={notApplicableWidth}
      />
    </View>
  );
}
