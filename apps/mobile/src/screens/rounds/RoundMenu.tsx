import { useState } from 'react';
import { View } from 'react-native';
import { AppDialog, AppText, Button, IconButton, ListRow } from '../../components';
import { useI18n } from '../../hooks';
import { useAppNavigation } from '../../navigation/routes';
import type { InspectionTarget } from '../../store/draftsState';
import type { RoundStep } from '../../store/roundsState';
import { useStyles } from './roundStyles';
import { useRoundNavigation } from './useRoundNavigation';

interface RoundMenuProps {
  target: InspectionTarget;
  step: RoundStep;
  /** Absent while nothing is entered in the draft. */
  onDeleteDraft: (() => void) | undefined;
}

export function RoundMenu({ target, step, onDeleteDraft }: RoundMenuProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const runRoundAction = useRoundNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const hasOtherAreas =
    step.nextAreas.length + step.skippedAreas.length + step.otherAreas.length > 0;

  const closeMenu = () => setIsOpen(false);
  const createHandler = (runAction: () => unknown) => () => {
    closeMenu();
    runAction();
  };

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('phone.rounds.options')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AppDialog
          title={t('phone.rounds.options')}
          onDismiss={closeMenu}
          actions={
            <Button variant="outlined" label={t('phone.actions.close')} onPress={closeMenu} />
          }
        >
          <View style={styles.menu}>
            <ListRow
              icon="debug-step-over"
              title={t('phone.rounds.skip')}
              onPress={createHandler(() =>
                runRoundAction((state) => state.skipArea(target.areaId)),
              )}
            />
            {hasOtherAreas && (
              <ListRow
                icon="format-list-bulleted"
                title={t('phone.rounds.chooseAnother')}
                onPress={createHandler(() => navigation.navigate('RoundAreas', target))}
              />
            )}
            <ListRow
              icon="stop-circle-outline"
              title={t('phone.rounds.stop')}
              onPress={createHandler(() => runRoundAction((state) => state.stopRound()))}
            />
            {onDeleteDraft && (
              <ListRow
                icon="trash-can-outline"
                iconColor="error"
                title={t('phone.inspectionRun.deleteDraft')}
                onPress={createHandler(onDeleteDraft)}
              />
            )}
          </View>
          {onDeleteDraft && <AppText variant="caption">{t('phone.rounds.draftKept')}</AppText>}
        </AppDialog>
      )}
    </>
  );
}
