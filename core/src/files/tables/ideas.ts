export interface Found<I> {
  ideas: ReadonlySet<I>;
  /** The words that no idea took. */
  rest: string[];
}

/** "Height (in):" and "heightIn" are both " height in ". "1.5mi" is " 1.5 mi ". */
function wordsOf(text: string): string {
  const spaced = text.replace(/(\p{Ll})(?=\p{Lu}\p{Ll})/gu, '$1 ').toLowerCase();
  return ` ${(spaced.match(/\p{L}+|\d+(?:[.,]\d+)?/gu) ?? []).join(' ').replaceAll(',', '.')} `;
}

/** Shorter words that happen to be made of known ones mean something else. */
const RUN_TOGETHER = 6;

/** Finds the ideas that a text mentions. Each pattern in turn takes the whole words that it matches. */
export function ideaFinder<I extends string>(patterns: Record<I, string>): (text: string) => Found<I> {
  const finders = Object.entries<string>(patterns).map(([idea, pattern]) => ({
    idea: idea as I,
    words: new RegExp(` (?:${pattern})(?= )`, 'g'),
    whole: new RegExp(`^(?:${pattern})$`),
  }));

  /** The ideas in "dateofbirth", longest first. Null unless they account for all of it. */
  function split(word: string): I[] | null {
    for (let length = word.length; length > 1; length -= 1) {
      const first = finders.find(({ whole }) => whole.test(word.slice(0, length)));
      if (!first) continue;
      const others = length === word.length ? [] : split(word.slice(length));
      return others && [first.idea, ...others];
    }
    return null;
  }

  function find(text: string): Found<I> {
    let left = wordsOf(text);
    const ideas = new Set<I>();
    for (const { idea, words } of finders) {
      const without = left.replace(words, '');
      if (without !== left) ideas.add(idea);
      left = without;
    }
    const rest = left.split(' ').filter((word) => {
      const parts = word.length >= RUN_TOGETHER && word.length <= 30 ? split(word) : null;
      parts?.forEach((idea) => ideas.add(idea));
      return word !== '' && !parts;
    });
    return { ideas, rest };
  }

  // A file repeats the same few texts, though it need not.
  const known = new Map<string, Found<I>>();
  return (text) => {
    if (known.size > 5000) known.clear();
    const found = known.get(text) ?? find(text);
    known.set(text, found);
    return found;
  };
}
