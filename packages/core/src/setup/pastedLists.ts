// Commas are absent, because they also occur inside display names: `Reyes, Ana <ana@example.org>`.
const RECIPIENT_SEPARATORS = /[;\r\n]+|(?<=>)/;
const ADDRESS_SEPARATORS = /[\s,<>()[\]"“”]+/;
const ADDRESS_DELIMITERS = /[<([\t]/;
const ADDRESS_DECORATION = /^(?:['‘]|mailto:|to:|b?cc:)+|['’]?\.?$/gi;
const INVISIBLE_CHARACTERS = /[\u200B\u200E\u200F\u202A-\u202E\uFEFF]/g;

/**
 * Extracts the addresses from text that was typed, or pasted from a mail program or a spreadsheet.
 * Display names are dropped. Malformed entries are returned too, so that validation can name them.
 */
export function parseRecipientList(text: string): string[] {
  const entries = text.replace(INVISIBLE_CHARACTERS, '').split(RECIPIENT_SEPARATORS);
  return entries.flatMap((entry) => {
    const bracketedAddress = /<([^<>]+)>$/.exec(entry)?.[1]?.trim();
    const hasDisplayName = bracketedAddress !== undefined || entry.includes('\t');
    return (hasDisplayName ? [entry] : entry.split(',')).flatMap((recipient) => {
      const words = recipient
        .split(ADDRESS_SEPARATORS)
        .map((word) => word.replace(ADDRESS_DECORATION, ''))
        .filter(Boolean);
      const addresses = words.filter(
        (word) =>
          word.includes('@') ||
          (bracketedAddress === undefined
            ? /\w\.[a-z]{2,}$/.test(word)
            : word === bracketedAddress),
      );
      // Beside a bare address, a word can be a part of it: `ana. reyes@example.org`.
      const isUnambiguous =
        (addresses.length > 0 && ADDRESS_DELIMITERS.test(recipient)) ||
        words.every((word) => addresses.includes(word) || /^(?:and|&)$/i.test(word));
      return isUnambiguous ? addresses : [recipient.trim()];
    });
  });
}
