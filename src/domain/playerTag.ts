export const TAG_ALPHABET = '0289PYLQGRJCUV';
export const MIN_TAG_LENGTH = 3;
export const MAX_TAG_LENGTH = 12;

export type TagProblem =
  | {kind: 'empty' | 'tooShort' | 'tooLong'}
  | {kind: 'invalidCharacter'; character: string};

// Whitespace, and the zero-width and direction marks that chat apps add to copied text.
const INVISIBLE_CHARACTERS = /[\s\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g;

/** Returns the tag with `#`. Other invalid characters stay: deleting one would find another player. */
export function normalizeTag(input: string): string {
  const characters = input
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/^[#\uFF03]+/, '')
    .toUpperCase()
    .replace(/O/g, '0');
  return `#${characters}`;
}

/** `tag` is a result of `normalizeTag`. */
export function findTagProblem(tag: string): TagProblem | null {
  const characters = [...tag.slice(1)];
  const character = characters.find(each => !TAG_ALPHABET.includes(each));
  if (character !== undefined) {
    return {kind: 'invalidCharacter', character};
  }
  if (characters.length === 0) {
    return {kind: 'empty'};
  }
  if (characters.length < MIN_TAG_LENGTH) {
    return {kind: 'tooShort'};
  }
  return characters.length > MAX_TAG_LENGTH ? {kind: 'tooLong'} : null;
}

/** Takes the tag out of a pasted profile link or a text such as "River Fox #2PP"; other text is kept. */
export function extractPastedTag(text: string): string {
  const trimmedText = text.trim();
  const match =
    /(?:playerInfo\?id=|\/player\/)(?:%23|#)?(\w+)/i.exec(trimmedText) ??
    /^[^#]+#(\w+)\)?$/.exec(trimmedText);
  return match?.[1] ? normalizeTag(match[1]) : trimmedText;
}
