import { Alert, Button, FileButton, Group, Loader, Stack, Text, Textarea } from '@mantine/core';
import { mdiTrayArrowUp } from '@mdi/js';
import { type ImportKind, MAX_FILE_BYTE_COUNT } from '@tallywalk/core/importing';
import { type ClipboardEvent, type DragEvent, useState } from 'react';
import { Icon } from '../../../components/Icon';
import { SectionCard } from '../../../components/SectionCard';
import { type ConsoleTranslate, useI18n } from '../../../hooks/useI18n';
import classes from './SourceCard.module.css';
import type { SourceRequest } from './sourceWorker';
import type { SourceReader } from './useSourceReader';

const ACCEPTED_EXTENSIONS = '.xlsx,.xlsm,.xls,.ods,.csv,.tsv,.txt,.md';
/** Browsers lay out every line of a text area, which blocks the page for seconds at 50,000 lines. */
const MAX_EDITABLE_LENGTH = 100_000;

export function getSourceName(t: ConsoleTranslate, { content }: SourceRequest): string {
  return typeof content === 'string' ? t('console.importing.source.pastedRows') : content.name;
}

interface SourceCardProps {
  kind: ImportKind;
  reader: SourceReader;
  text: string;
  onTextChange: (text: string) => void;
}

export function SourceCard({ kind, reader, text, onTextChange }: SourceCardProps) {
  const { t } = useI18n();
  const [isDragging, setIsDragging] = useState(false);
  const { pendingRequest, errorCode } = reader;
  const readContent = (content: File | string) => reader.readSource({ kind, content });

  function handleDrag(event: DragEvent) {
    event.preventDefault();
    setIsDragging(event.type === 'dragover');
    const file = event.dataTransfer.files[0];
    if (event.type === 'drop' && file) readContent(file);
  }

  function handlePaste(event: ClipboardEvent<HTMLTextAreaElement>) {
    const pastedText = event.clipboardData.getData('text/plain');
    if (pastedText.length <= MAX_EDITABLE_LENGTH) return;
    event.preventDefault();
    const { selectionStart, selectionEnd } = event.currentTarget;
    readContent(text.slice(0, selectionStart) + pastedText + text.slice(selectionEnd));
  }

  if (pendingRequest) {
    return (
      <SectionCard>
        <Group>
          <Loader size="sm" aria-hidden />
          <Text role="status" flex={1} miw={0}>
            {t('console.importing.source.reading', { name: getSourceName(t, pendingRequest) })}
          </Text>
          <Button variant="outline" onClick={reader.clearSource}>
            {t('console.actions.cancel')}
          </Button>
        </Group>
      </SectionCard>
    );
  }
  return (
    <SectionCard>
      <Stack>
        <Text>{t(`console.importing.${kind}.hint`)}</Text>
        {errorCode && (
          <Alert color="red" p="sm">
            {t(`console.importing.fileErrors.${errorCode}`, {
              megabyteCount: MAX_FILE_BYTE_COUNT / 1024 ** 2,
            })}
          </Alert>
        )}
        <div
          className={classes.dropTarget}
          data-active={isDragging}
          onDragOver={handleDrag}
          onDragLeave={handleDrag}
          onDrop={handleDrag}
        >
          <FileButton
            key={errorCode}
            accept={ACCEPTED_EXTENSIONS}
            onChange={(file) => file && readContent(file)}
          >
            {(buttonProps) => (
              <Button leftSection={<Icon path={mdiTrayArrowUp} />} {...buttonProps}>
                {t('console.importing.source.chooseFile')}
              </Button>
            )}
          </FileButton>
          <Text size="sm" c="dimmed" mt="xs">
            {t('console.importing.source.formats')}
          </Text>
        </div>
        <Textarea
          label={t('console.importing.source.rows')}
          placeholder={t(`console.importing.${kind}.example`)}
          rows={7}
          wrap="off"
          resize="vertical"
          spellCheck={false}
          styles={{ input: { tabSize: '10rem', overflow: 'auto' } }}
          value={text}
          onChange={(event) => onTextChange(event.currentTarget.value)}
          onPaste={handlePaste}
        />
        <Button variant={text ? 'filled' : 'outline'} mr="auto" onClick={() => readContent(text)}>
          {t('console.importing.source.preview')}
        </Button>
      </Stack>
    </SectionCard>
  );
}
