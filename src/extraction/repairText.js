import { vocabulary } from './vocabulary';

/** "C A M E R A", "7 : 0 0 A M" and the kerned "L O C AT I O N", but not the cast list "1 2 3" */
const LETTER_SPACED_PATTERN = /^(?=.*[a-z:/])\S \S (?:\S |[a-z]{2} \S )*\S$/i;

const LIGATURE_PATTERN = /ffi|ff|fi|ti/;
const LIGATURE_WORDS = vocabulary.ligatureWords.map((word) => {
  const [ligature] = LIGATURE_PATTERN.exec(word);
  const index = word.indexOf(ligature);
  return { prefix: word.slice(0, index), ligature, suffix: word.slice(index + ligature.length) };
});
/** A word whose ligature has no character or a wrong one in the text layer: "Ga er", "Produc)on", "LocaƟon" */
const LIGATURE_WORD_PATTERN = new RegExp(
  `\\b(?:${LIGATURE_WORDS.map(({ prefix, suffix }) => `${prefix}[^a-z]?${suffix}`).join('|')})`,
  'gi',
);

/** Undoes letter spacing, which the text layer reports as a space after each character. */
export function joinSpacedLetters(text) {
  return text[1] === ' ' && LETTER_SPACED_PATTERN.test(text) ? text.split(' ').join('') : text;
}

export function restoreLigatures(text) {
  // On Hermes a `replace` that finds nothing costs much more than a `test`.
  if (!LIGATURE_WORD_PATTERN.test(text)) {
    return text;
  }
  return text.replace(LIGATURE_WORD_PATTERN, (word) => {
    const { prefix, ligature, suffix } = LIGATURE_WORDS.find((candidate) =>
      word.toLowerCase().startsWith(candidate.prefix),
    );
    return word.slice(0, prefix.length) + ligature + word.slice(-suffix.length);
  });
}
