import { RuleTester } from 'eslint';
import { describe, it } from 'vitest';
import { noLiteralTextRule } from '../../dev/noLiteralTextRule.js';

Object.assign(RuleTester, { describe, it });
const ruleTester = new RuleTester({
  languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
});

ruleTester.run('no-literal-text', noLiteralTextRule, {
  valid: [
    "<Text>{t('console.sites.add')} · {count}</Text>",
    '<Text>Tallywalk</Text>',
    '<Box flex="1 1 15rem" variant="outline" label={t(`common.roles.${role}`)} />',
    "const props = { 'aria-label': `${siteName} · ${areaName}` };",
    "navigation.navigate('Home', { screen: 'Reports' });",
    "if (key === 'Enter') throw new Error('id must be a UUID');",
  ],
  invalid: [
    '<Text>Add site</Text>',
    '<Text>{count} overdue</Text>',
    "<Text>{isOpen ? 'Hide' : label}</Text>",
    '<Input placeholder="search" />',
    '<Dialog prompt="Are you sure?" />',
    "const EMPTY = 'Nothing here yet';",
    "const LABELS = { open: 'Open' };",
    "const option = { name: 'All sites' };",
    "lines.push('Work is waiting');",
    "function Dialog({ cancelLabel = 'Cancel' }) {}",
    'showSuccess(`${name} is saved`);',
    'const summary = `${count} items`;',
    'const itemName = `item ${index}`;',
  ].map((code) => ({ code, errors: [{ messageId: 'literalText' }] })),
});
