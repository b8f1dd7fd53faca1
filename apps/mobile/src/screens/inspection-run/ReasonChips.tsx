import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { AppDialog, AppText, Button, ChipRow, Icon, IconButton, Touchable } from '../../components';
import { useAdapters, useI18n, useUserStores } from '../../hooks';
import { MIN_TARGET_SIZE, PinnedBarTheme, useTheme } from '../../theme';
import { useStyles } from './itemCardStyles';
import type { DraftItemProps } from './itemProps';

/** A narrower line of overflowing reasons leaves its note button to the dialog. */
const MIN_TWO_BUTTON_LINE_WIDTH = 240;

interface ReasonChipsProps extends DraftItemProps {
  chosenReasons: readonly string[];
  /** Set while the reasons replace the note field. */
  onAddNote?: () => void;
}

/** One line of failure reasons. Where they overflow it, a button lists them all in a dialog. */
export function ReasonChips({ draftId, item, chosenReasons, onAddNote }: ReasonChipsProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const [lineWidth, setLineWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const hasOverflow = contentWidth + (onAddNote ? MIN_TARGET_SIZE : 0) > lineWidth;
  const chips = item.failureReasons.map((reason) => (
    <ReasonChip
      key={reason}
      draftId={draftId}
      item={item}
      reason={reason}
      isChosen={chosenReasons.includes(reason)}
    />
  ));

  return (
    <View
      style={styles.reasonLine}
      onLayout={(event) => setLineWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => setContentWidth(width)}
        contentContainerStyle={styles.reasons}
      >
        <PinnedBarTheme>{chips}</PinnedBarTheme>
      </ScrollView>
      {hasOverflow && (
        <IconButton
          icon="dots-horizontal"
          label={t('phone.items.allReasonsLabel', { itemLabel: item.label })}
          onPress={() => setIsDialogOpen(true)}
          style={styles.allReasonsButton}
        />
      )}
      {onAddNote && (!hasOverflow || lineWidth >= MIN_TWO_BUTTON_LINE_WIDTH) && (
        <IconButton
          icon="note-edit-outline"
          label={t('phone.items.addNoteLabel', { itemLabel: item.label })}
          onPress={onAddNote}
        />
      )}
      {isDialogOpen && (
        <AppDialog
          title={t('phone.items.reasonsTitle')}
          onDismiss={closeDialog}
          actions={
            <>
              {onAddNote && (
                <Button
                  variant="outlined"
                  label={t('phone.inspectionRun.notePlaceholder')}
                  onPress={onAddNote}
                />
              )}
              <Button label={t('phone.fields.done')} onPress={closeDialog} />
            </>
          }
        >
          <AppText variant="label">{item.label}</AppText>
          <ChipRow>{chips}</ChipRow>
        </AppDialog>
      )}
    </View>
  );
}

interface ReasonChipProps extends DraftItemProps {
  reason: string;
  isChosen: boolean;
}

/** It has an icon in both states, so choosing it does not move the next chip. */
function ReasonChip({ draftId, item, reason, isChosen }: ReasonChipProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const { fontScale } = useTheme();
  const { haptics } = useAdapters();
  const { drafts } = useUserStores();
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChosen}
      aria-label={t('phone.items.optionLabel', { itemLabel: item.label, option: reason })}
      onPress={() => {
        haptics.playSelection();
        drafts.getState().toggleReason(draftId, item.id, reason);
      }}
      style={[styles.reason, isChosen && styles.chosenReason]}
    >
      <Icon
        name={isChosen ? 'check' : 'plus'}
        size={14 * fontScale}
        color={isChosen ? 'error' : 'mutedText'}
      />
      <AppText
        variant="captionStrong"
        color={isChosen ? 'error' : 'text'}
        style={styles.reasonLabel}
      >
        {reason}
      </AppText>
    </Touchable>
  );
}
