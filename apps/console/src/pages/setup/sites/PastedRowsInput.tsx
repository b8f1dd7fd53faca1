import { Anchor, Text, Textarea } from '@mantine/core';
import type { ClipboardEvent, ReactNode } from 'react';
import { formatNumber } from '../../../components/formatNumber';

// Browsers lay out every line of a text area, which blocks the page for seconds at 50,000 lines.
const MAX_EDITABLE_LINE_COUNT = 2000;
const EXCERPT_LINE_COUNT = 100;
const EXAMPLE = 'Site, Area, Code\nHead office, Reception, 001\nHead office, Kitchen, 1.10';

interface PastedRowsInputProps {
  value: string;
  error: ReactNode;
  onChange: (text: string) => void;
}

/** A text area that shows a long text as a read-only excerpt. */
export function PastedRowsInput({ value, error, onChange }: PastedRowsInputProps) {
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
        label="Rows"
        description="Copy the columns Site, Area and, if you have one, Code, with their headings. Other columns are ignored, and areas that you already have aren’t added again."
        placeholder={EXAMPLE}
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
          Showing the first {EXCERPT_LINE_COUNT} of {formatNumber(lines.length)} lines. Paste again
          to replace them, or{' '}
          <Anchor
            component="button"
            type="button"
            inherit
            underline="always"
            onClick={() => onChange('')}
          >
            clear them
          </Anchor>
          .
        </Text>
      )}
    </div>
  );
}
