import { Anchor, Text, Textarea } from '@mantine/core';
import type { ClipboardEvent, ReactNode } from 'react';
import { ELEMENT_PLACEHOLDER, embedElement } from '../../../components/embedElement';
import { useI18n } from '../../../hooks/useI18n';

// Browsers lay out every line of a text area, which blocks the page for seconds at 50,000 lines.
const MAX_EDITABLE_LINE_COUNT = 2000;
const EXCERPT_LINE_COUNT = 100;

interface PastedRowsInputProps {
  value: string;
  error: ReactNode;
  onChange: (text: string) => void;
}

/** A text area that shows a long text as a read-only excerpt. */
export function PastedRowsInput({ value, error, onChange }: PastedRowsInputProps) {
  const { t } = useI18n();
  const lines = value.trimEnd().split('\n');
  const isExcerpt = lines.length > MAX_EDITABLE_LINE_COUNT;

  function handlePaste(event: ClipboardEvent<HTMLTextAreaElement>) {
    const pastedText = event.clipboardData.getData('text/plain');
    if (!isExcerpt && pastedText.split('\n').length <= MAX_EDITABLE_LINE_COUNT) return;
    event.preventDefault();
    const { selectionStart, selectionEnd, value: currentText } = event.currentTarget;
    const keptText = isExcerpt ? '' : currentText;
    onChange(keptText.slice(0, selectionStart) + pastedText + keptText.slice(selectionEnd));
  }

  return (
    <div>
      <Textarea
        label={t('console.areaImport.rows')}
        description={t('console.areaImport.rowsHint')}
        placeholder={t('console.areaImport.example')}
        rows={9}
        wrap="off"
        resize="vertical"
        spellCheck={false}
        styles={{ input: { tabSize: '10rem', color: 'inherit', overflow: 'auto' } }}
        value={isExcerpt ? lines.slice(0, EXCERPT_LINE_COUNT).join('\n') : value}
        readOnly={isExcerpt}
        error={error}
        onChange={(event) => onChange(event.currentTarget.value)}
        onPaste={handlePaste}
      />
      {isExcerpt && (
        <Text size="sm" c="dimmed" mt="xs">
          {embedElement(
            t('console.areaImport.excerpt', {
              shownCount: EXCERPT_LINE_COUNT,
              lineCount: lines.length,
              link: ELEMENT_PLACEHOLDER,
            }),
            <Anchor
              component="button"
              type="button"
              inherit
              underline="always"
              onClick={() => onChange('')}
            >
              {t('console.areaImport.clearLink')}
            </Anchor>,
          )}
        </Text>
      )}
    </div>
  );
}
