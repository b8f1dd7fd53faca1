import { Button, Group, Modal, Stack } from '@mantine/core';
import {
  type ComponentProps,
  type CSSProperties,
  type ReactNode,
  useEffect,
  useState,
} from 'react';
import { DropdownContainer } from '../components/DropdownContainer';
import { useI18n } from '../hooks/useI18n';
import classes from './FormDialog.module.css';
import { useUnsavedChanges } from './useUnsavedChanges';

interface FormDialogProps {
  title: string;
  submitLabel?: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isSaving?: boolean;
  /** While `true`, only the dialog's own buttons close it, and leaving the page asks first. */
  isDirty?: boolean;
  onSubmit: NonNullable<ComponentProps<'form'>['onSubmit']>;
  onClose: () => void;
  children: ReactNode;
}

/** Scrolls in place of the dialog's own element, which therefore does not clip its dropdowns. */
function DialogScrollArea(props: { style: CSSProperties; children: ReactNode }) {
  return (
    <DropdownContainer>
      <div className={classes.scrollArea} {...props} />
    </DropdownContainer>
  );
}

/** Open for as long as it is mounted, so that each opening starts with fresh state. */
export function FormDialog({
  title,
  submitLabel,
  cancelLabel,
  isDestructive,
  isSaving,
  isDirty,
  onSubmit,
  onClose,
  children,
}: FormDialogProps) {
  const { t } = useI18n();
  useUnsavedChanges(() => isDirty === true);

  // Mantine returns the focus when `opened` becomes false, but not when the dialog unmounts.
  const [opener] = useState(() => {
    const menuButtonId = document.activeElement
      ?.closest('[role=menu]')
      ?.getAttribute('aria-labelledby');
    return menuButtonId ? document.getElementById(menuButtonId) : document.activeElement;
  });
  useEffect(() => () => (opener instanceof HTMLElement ? opener.focus() : undefined), [opener]);

  return (
    <Modal
      opened
      title={title}
      size="34rem"
      classNames={{ content: classes.content }}
      scrollAreaComponent={DialogScrollArea}
      onClose={onClose}
      closeOnClickOutside={!isDirty}
      closeOnEscape={!isDirty}
    >
      <form
        noValidate
        onSubmit={(event) => {
          event.preventDefault();
          onSubmit(event);
        }}
      >
        <Stack>
          {children}
          <Group
            justify="flex-end"
            gap="xs"
            pos="sticky"
            bottom={0}
            bg="white"
            p="sm"
            mx="-sm"
            mt={-8}
            mb="-sm"
            style={{ zIndex: 2 }}
          >
            <Button variant="outline" onClick={onClose}>
              {cancelLabel ?? t('console.actions.cancel')}
            </Button>
            <Button type="submit" color={isDestructive ? 'red' : undefined} loading={isSaving}>
              {submitLabel ?? t('console.actions.save')}
            </Button>
          </Group>
        </Stack>
      </form>
    </Modal>
  );
}
