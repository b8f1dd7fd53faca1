import { getAreaLabel } from '@tallywalk/core';
import { Button } from '../../components';
import { useI18n } from '../../hooks';
import type { RoundStep } from '../../store/roundsState';
import { useStyles } from './inspectionRunStyles';

export interface SubmitButtonsProps {
  roundStep: RoundStep | null;
  onConfirm: (continuesRound: boolean) => void;
  onCancel: () => void;
}

export function SubmitButtons({ roundStep, onConfirm, onCancel }: SubmitButtonsProps) {
  const { t } = useI18n();
  const styles = useStyles();
  const nextArea = roundStep?.nextAreas[0];
  return (
    <>
      {roundStep && (
        <Button
          label={nextArea ? t('phone.rounds.submitAndNext') : t('phone.rounds.submitAndFinish')}
          detail={nextArea && getAreaLabel(nextArea)}
          onPress={() => onConfirm(true)}
          style={styles.roundButton}
        />
      )}
      <Button variant="outlined" label={t('phone.actions.keepEditing')} onPress={onCancel} />
      {(!roundStep || nextArea) && (
        <Button
          variant={roundStep ? 'outlined' : 'filled'}
          label={t('phone.inspectionRun.submit')}
          onPress={() => onConfirm(false)}
        />
      )}
    </>
  );
}
