import { describe, expect, it } from 'vitest';
import { emailSchema, idSchema, nameSchema, noteSchema, timestampSchema } from './fieldSchemas';
import { createIssueText } from './messages';

describe('field schemas', () => {
  it('removes NUL characters and lone surrogates, and keeps surrogate pairs', () => {
    expect(noteSchema.parse(' a\0b\ud800c\udc00 😀\n')).toBe('abc 😀');
  });

  it('measures length in code points', () => {
    expect(nameSchema.safeParse('😀'.repeat(120)).success).toBe(true);
    expect(nameSchema.safeParse('😀'.repeat(121)).success).toBe(false);
  });

  it('puts a name on one line, and rejects one of white space only', () => {
    expect(nameSchema.parse(' North\r\n  Clinic ')).toBe('North Clinic');
    expect(nameSchema.safeParse(' \0\t').error.issues[0].message).toBe(
      createIssueText('common.validation.nameRequired'),
    );
  });

  it.each(['\u200b', ' \u200e\u2060\u00ad ', '\u3164\u0007\ud800'])(
    'treats the invisible text %j as empty',
    (text) => {
      expect(nameSchema.safeParse(text).error.issues[0].message).toBe(
        createIssueText('common.validation.nameRequired'),
      );
      expect(noteSchema.parse(text)).toBe('');
    },
  );

  it('keeps the joiners and variation selectors of visible text', () => {
    const name = '👩\u200d🔧 ❤\ufe0f';
    expect(nameSchema.parse(name)).toBe(name);
  });

  it('normalises the letter case of ids and e-mail addresses', () => {
    const id = crypto.randomUUID();
    expect(idSchema.parse(id.toUpperCase())).toBe(id);
    expect(emailSchema.parse(" Pat.O'Neil@Example.ORG ")).toBe("pat.o'neil@example.org");
  });

  it.each([
    'pat',
    'pat@example',
    'jörg@example.org',
    'info@gebäude .example',
    'a@example.org, b@example.org',
    'a@example.org\nBcc: b@example.org',
  ])('rejects the e-mail address %j', (email) => {
    expect(emailSchema.safeParse(email).error.issues).toHaveLength(1);
  });

  it.each(['2026-03-01T01:30:00+02:00', '2026-03-01T01:30+02:00', '2026-02-28T23:30Z'])(
    'converts %s to UTC',
    (time) => {
      expect(timestampSchema.parse(time)).toBe('2026-02-28T23:30:00.000Z');
    },
  );

  it.each(['2026-03-01T01:30:00', '2026-02-30T00:00:00Z', '0000-01-01T00:00:00Z'])(
    'rejects the time %s',
    (time) => {
      expect(timestampSchema.safeParse(time).error.issues).toHaveLength(1);
    },
  );
});
