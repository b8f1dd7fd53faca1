import { describe, expect, it } from 'vitest';
import { parseRecipientList } from './pastedLists';

describe('parseRecipientList', () => {
  it.each([
    "ana@example.org\nb.o'neil@example.org",
    " ana@example.org,b.o'neil@example.org, ",
    "ana@example.org b.o'neil@example.org",
    "ana@example.org;\r\n\r\nb.o'neil@example.org;",
    "ana@example.org and b.o'neil@example.org.",
    "Reyes, Ana <ana@example.org>; O'Neil, Ben <b.o'neil@example.org>",
    `To: "Reyes, Ana" <ana@example.org>, ben.oneil <b.o'neil@example.org>`,
    "'ana@example.org'; Ben (b.o'neil@example.org)",
    "mailto:ana@example.org, \u202Ab.o'neil@example.org\u202C",
    "Reyes, Ana\tana@example.org\nBen\tb.o'neil@example.org\tFacilities",
  ])('reads %j', (text) => {
    expect(parseRecipientList(text)).toEqual(['ana@example.org', "b.o'neil@example.org"]);
  });

  it.each([
    ['ana@example.org, Ben Smith', 'Ben Smith'],
    ['ana@example.org ben.example.org', 'ben.example.org'],
    ['ana@example.org, Ben <ben.example.org>', 'ben.example.org'],
    ['ana@example.org\nben@', 'ben@'],
    ['ana@example.org, ben. smith@example.org', 'ben. smith@example.org'],
    ['ana@example.org\nben smith@example.org', 'ben smith@example.org'],
    ['ana@example.org; ben@mail.example. org', 'ben@mail.example. org'],
  ])('keeps the malformed entry of %j for validation', (text, expectedEntry) => {
    expect(parseRecipientList(text)).toEqual(['ana@example.org', expectedEntry]);
  });
});
