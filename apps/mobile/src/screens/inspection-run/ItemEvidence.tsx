import type { ItemOutcome } from '@tallywalk/core';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText, Deferred, IconButton } from '../../components';
import { useI18n, useUserStores } from '../../hooks';
import { PinnedBarTheme, useTheme } from '../../theme';
import { ItemActions } from './ItemActions';
import { useStyles } from './itemCardStyles';
import { NoteField } from './NoteField';
import { ReasonChips } from './ReasonChips';

/**
 * An item's reasons, notes, photos and work order. The reasons take the position of an unused note
 * field, or else share the line of the buttons, so a failing answer adds no height.
 */
export function ItemEvidence({ draftId, outcome }: { draftId: string; outcome: ItemOutcome }) {
  const { t } = useI18n();
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const { setNote, setStaffNote } = useUserStores().drafts.getState();
  // A field stays open after it loses the focus, because closing it would move the next card.
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  const [isStaffNoteOpen, setIsStaffNoteOpen] = useState(false);
  const { item, label: itemLabel, isFailing, note, staffNote, photoIds } = outcome;

  const showsStaffNote = isStaffNoteOpen || staffNote !== '';
  const isNoteInUse = isNoteOpen || note !== '' || showsStaffNote;
  const isStacked = isLargeText || isNoteInUse || photoIds.length > 0;
  const showsReasons = isFailing && item.failureReasons.length > 0;
  const reasonProps = { draftId, item, chosenReasons: outcome.reasons };

  return (
    <View style={[styles.evidence, isStacked && styles.stackedEvidence]}>
      {showsReasons && !isNoteInUse ? (
        <View style={[styles.noteLine, isStacked && styles.fullWidth]}>
          <ReasonChips {...reasonProps} onAddNote={() => setIsNoteOpen(true)} />
        </View>
      ) : (
        <View style={[styles.noteLine, isStacked && styles.fullWidth]}>
          <NoteField
            aria-label={t('phone.inspectionRun.noteLabel', { itemLabel })}
            placeholder={t('phone.inspectionRun.notePlaceholder')}
            autoFocus={isNoteOpen}
            value={note}
            onChangeText={(text) => setNote(draftId, item.id, text)}
            onFocus={() => setIsNoteOpen(true)}
          />
          {isNoteInUse && !showsStaffNote && (
            <IconButton
              icon="message-lock-outline"
              label={t('phone.items.addStaffNoteLabel', { itemLabel })}
              onPress={() => setIsStaffNoteOpen(true)}
            />
          )}
        </View>
      )}
      {showsStaffNote && (
        <View style={styles.staffNote}>
          <View style={styles.inputRow}>
            <NoteField
              aria-label={t('phone.items.staffNoteLabel', { itemLabel })}
              placeholder={t('phone.items.staffNote')}
              autoFocus={isStaffNoteOpen}
              value={staffNote}
              onChangeText={(text) => setStaffNote(draftId, item.id, text)}
              onFocus={() => setIsStaffNoteOpen(true)}
              style={styles.staffNoteInput}
            />
          </View>
          <AppText variant="caption">{t('phone.items.staffNoteHint')}</AppText>
        </View>
      )}
      {showsReasons && isNoteInUse && <ReasonChips {...reasonProps} />}
      <Deferred>
        <PinnedBarTheme>
          <ItemActions
            draftId={draftId}
            item={item}
            photoIds={photoIds}
            isFailing={isFailing}
            isCompact={item.failureReasons.length > 0 && (isNoteInUse || !isStacked)}
          />
        </PinnedBarTheme>
      </Deferred>
    </View>
  );
}
