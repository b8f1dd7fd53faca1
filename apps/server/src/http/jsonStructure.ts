const MAX_DEPTH = 32;
const MAX_ARRAY_ELEMENT_COUNT = 20_000;
const MAX_FIELD_COUNT = 100_000;

function isEscaped(json: string, index: number): boolean {
  let backslashCount = 0;
  while (json[index - backslashCount - 1] === '\\') backslashCount++;
  return backslashCount % 2 === 1;
}

/** Returns the index of the quote that ends the string which starts at `startIndex`. */
function findStringEnd(json: string, startIndex: number): number {
  let index = json.indexOf('"', startIndex + 1);
  while (index >= 0 && isEscaped(json, index)) index = json.indexOf('"', index + 1);
  return index < 0 ? json.length : index;
}

/**
 * Returns the limit that `json` exceeds, if any, without parsing it. Millions of values fit in a
 * body, and parsing or validating them would block the process for seconds.
 */
export function findExceededJsonLimit(json: string): string | undefined {
  const openBrackets: string[] = [];
  let elementCount = 0;
  let fieldCount = 0;
  let isAtArrayStart = false;

  for (let index = 0; index < json.length; index++) {
    const character = json.charAt(index);
    if (json.charCodeAt(index) <= 0x20) continue;
    if (isAtArrayStart ? character !== ']' : character === ',' && openBrackets.at(-1) === '[') {
      if (++elementCount > MAX_ARRAY_ELEMENT_COUNT)
        return `${MAX_ARRAY_ELEMENT_COUNT} array elements`;
    }
    isAtArrayStart = character === '[';

    if (character === '"') {
      index = findStringEnd(json, index);
    } else if (character === '[' || character === '{') {
      if (openBrackets.push(character) > MAX_DEPTH) return `${MAX_DEPTH} levels of nesting`;
    } else if (character === ']' || character === '}') {
      openBrackets.pop();
    } else if (character === ':' && ++fieldCount > MAX_FIELD_COUNT) {
      return `${MAX_FIELD_COUNT} fields`;
    }
  }
  return undefined;
}
