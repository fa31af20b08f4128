/** Returns a regular expression alternation of `words`, longest first. */
export function joinAlternatives(words) {
  return [...words].sort((first, second) => second.length - first.length).join('|');
}

/** Returns every match of the global `pattern`. Unlike `matchAll`, it does not copy the pattern for each call. */
export function findMatches(pattern, text) {
  const matches = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
  }
  return matches;
}

export function getSpan(match) {
  return { start: match.index, end: match.index + match[0].length };
}
