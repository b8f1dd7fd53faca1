import type { TemplateItem } from '@tallywalk/core';
import { memo, useState } from 'react';
import { AppDialog, AppText, Button, IconButton } from '../../components';
import { useI18n } from '../../hooks';
import { useStyles } from './itemCardStyles';

/** Opens the guidance in a dialog, so that no card moves. */
export const GuidanceButton = memo(function GuidanceButton({ item }: { item: TemplateItem }) {
  const { t } = useI18n();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  return (
    <>
      <IconButton
        icon="information-outline"
        label={t('phone.items.guidanceLabel', { itemLabel: item.label })}
        onPress={() => setIsOpen(true)}
        style={styles.cornerButton}
      />
      {isOpen && (
        <AppDialog
          title={t('phone.items.guidanceTitle')}
          onDismiss={closeDialog}
          actions={
            <Button variant="outlined" label={t('phone.actions.close')} onPress={closeDialog} />
          }
        >
          <AppText variant="label">{item.label}</AppText>
          <AppText selectable>{item.guidance}</AppText>
        </AppDialog>
      )}
    </>
  );
});
