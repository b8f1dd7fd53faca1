import { NOT_APPLICABLE } from '@tallywalk/core';
import { memo } from 'react';
import { AppText, Touchable } from '../../../components';
import { useAdapters, useI18n, useUserStores } from '../../../hooks';
import type { DraftItemProps } from '../itemProps';
import { useStyles } from './answerStyles';

export type OptionWidth = 'sharedWidth' | 'fixedWidth' | 'fullWidth' | 'halfWidth' | 'thirdWidth';

interface OptionButtonProps {
  optionIndex: number;
  label: string;
  accessibilityLabel: string;
  role: 'radio' | 'checkbox';
  variant: 'heading' | 'label' | 'captionStrong';
  width: OptionWidth;
  selection: 'selected' | 'failing' | null;
  onSelect: (optionIndex: number) => void;
}

export const OptionButton = memo(function OptionButton({
  optionIndex,
  label,
  accessibilityLabel,
  role,
  variant,
  width,
  selection,
  onSelect,
}: OptionButtonProps) {
  const styles = useStyles();
  const { haptics } = useAdapters();
  return (
    <Touchable
      role={role}
      aria-checked={selection !== null}
      aria-label={accessibilityLabel}
      onPress={() => {
        haptics.playSelection();
        onSelect(optionIndex);
      }}
      style={[styles.target, variant === 'captionStrong' && styles.captionTarget, styles[width]]}
    >
      <AppText
        variant={variant}
        color={selection ? 'onPrimary' : 'text'}
        style={[
          styles.face,
          variant === 'label' && styles.wordFace,
          selection && styles[selection],
        ]}
      >
        {label}
      </AppText>
    </Touchable>
  );
});

interface NotApplicableButtonProps extends DraftItemProps {
  isSelected: boolean;
  width?: OptionWidth;
}

export const NotApplicableButton = memo(function NotApplicableButton({
  draftId,
  item,
  isSelected,
  width = 'fixedWidth',
}: NotApplicableButtonProps) {
  const { t } = useI18n();
  const { drafts } = useUserStores();
  return (
    <OptionButton
      optionIndex={-1}
      label={t('common.items.notApplicable')}
      accessibilityLabel={t('phone.inspectionRun.notApplicableLabel', { itemLabel: item.label })}
      role="radio"
      variant="captionStrong"
      width={width}
      selection={isSelected ? 'selected' : null}
      onSelect={() => drafts.getState().setAnswer(draftId, item.id, NOT_APPLICABLE)}
    />
  );
});
