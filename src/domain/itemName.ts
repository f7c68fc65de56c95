/** The name that a player gives to a deck, session or report. */
export const MAX_NAME_LENGTH = 40;

const LINE_BREAKS_AND_SPACES = /\s+/g;

export function normalizeName(text: string): string {
  return text.replace(LINE_BREAKS_AND_SPACES, ' ').trim();
}

/** Counts code points, as the server does, so that an emoji is one character. */
export function findNameProblem(
  name: string,
): 'nameRequired' | 'nameTooLong' | null {
  const length = Array.from(name).length;
  if (length === 0) {
    return 'nameRequired';
  }
  return length > MAX_NAME_LENGTH ? 'nameTooLong' : null;
}
