import { formatLimits, isScoredItem } from '@tallywalk/core';
import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { AppText, AppTextInput, Chip, IconButton, joinDetails } from '../../../components';
import { useDrafts, useI18n, useUserStores } from '../../../hooks';
import { PinnedBarTheme } from '../../../theme';
import type { AnswerProps } from '../itemProps';
import { useStyles } from './answerStyles';
import { FieldRow } from './FieldRow';

function getReadingStatus({ item, answer, isFailing }: AnswerProps<'number'>, hasText: boolean) {
  if (answer.type !== 'number') return hasText ? 'invalid' : null;
  if (!isFailing) return isScoredItem(item) ? 'inRange' : null;
  return answer.value < (item.minValue ?? -Infinity) ? 'tooLow' : 'tooHigh';
}

export function NumberAnswer(props: AnswerProps<'number'>) {
  const { t } = useI18n();
  const styles = useStyles();
  const { drafts } = useUserStores();
  const { draftId, item } = props;
  const { label: itemLabel, unit } = item;
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const text = useDrafts(
    (state) => state.draftById.get(draftId)?.readingTextByItemId[item.id] ?? '',
  );
  // A sign or a decimal mark alone is not an error while the digits are still to come.
  const status = getReadingStatus(props, isFocused ? /\d/.test(text) : text !== '');
  const statusText = status && t(`phone.items.readingStatuses.${status}`);
  const hasError = status !== null && status !== 'inRange';
  const changeText = (newText: string) => drafts.getState().setReading(draftId, item.id, newText);

  function toggleSign() {
    changeText(text.startsWith('-') ? text.slice(1) : `-${text}`);
    if (text === '') inputRef.current?.focus();
  }

  return (
    <FieldRow {...props}>
      <View
        style={[styles.field, isFocused && styles.focusedField, hasError && styles.invalidField]}
      >
        {/* The decimal keypad of iOS, and of some Android keyboards, has no minus key. */}
        <IconButton
          icon="plus-minus-variant"
          label={t('phone.items.signLabel', { itemLabel })}
          onPress={toggleSign}
          style={styles.signButton}
        />
        <AppTextInput
          ref={inputRef}
          aria-label={itemLabel}
          accessibilityHint={joinDetails(statusText, formatLimits({ t }, item) ?? unit)}
          placeholder={t('phone.items.readingPlaceholder')}
          inputMode="decimal"
          enterKeyHint="done"
          value={text}
          onChangeText={changeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.readingInput}
        />
        <PinnedBarTheme>
          {unit && (
            <AppText color="mutedText" numberOfLines={1} style={styles.unit}>
              {unit}
            </AppText>
          )}
          {statusText && (
            <Chip tone={hasError ? 'error' : 'success'} label={statusText} numberOfLines={1} />
          )}
        </PinnedBarTheme>
      </View>
    </FieldRow>
  );
}
