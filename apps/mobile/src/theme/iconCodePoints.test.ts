import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { ICON_CODE_POINTS } from './iconCodePoints';

const ICON_RULE_PATTERN = /\.mdi-([\w-]+)::before \{\s+content: "\\(\w+)"/g;

test("each icon has the code point that the font's style sheet gives it", async () => {
  const path = createRequire(import.meta.url).resolve('@mdi/font/css/materialdesignicons.css');
  const rules = [...(await readFile(path, 'utf8')).matchAll(ICON_RULE_PATTERN)];
  const expectedEntries = rules
    .filter(([, name]) => name in ICON_CODE_POINTS)
    .map(([, name, codePoint]) => [name, parseInt(codePoint, 16)]);

  expect(ICON_CODE_POINTS).toEqual(Object.fromEntries(expectedEntries));
});
