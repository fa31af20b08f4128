import { findMatches, getSpan } from './patterns';

const CONTACT_PATTERN = new RegExp(
  [
    /[\w.+'-]+@[\w-]+(?:\.[a-z-]{2,})+/, // "sam@example.com"
    /\b[a-z][\w.+'-]{2,} ?@ ?[\w-]+(?:\.[a-z]{2,})+/, // "sam @example.com", as OCR reads it
    /\b[a-z][\w.+'-]*@[a-z]+/, // "sam@exam", cut off by its column
    /(?:[a-z]+:\/\/|www\.|\/\/\/)\S+/, // "https://example.com", "///three.word.address"
    /\+\d[\d ().-]{7,14}\d(?![\d:])/, // "+44 7700 900123"
    /\(?\b\d{3}\)?[ ./\u2010-\u2013-]{0,3}\d{3}[ .\u2010-\u2013-]{0,3}\d{4}(?:\b|(?=\d\d?:\d\d))/, // "(212) 555-0123", which can run into a time
    /\(?\b\d{5}\)? ?\d{3} ?\d{3}\b/, // "07700 900123"
    /\(?\b0\d{1,2}\)? ?\d{4} ?\d{4}\b/, // "020 7946 0123", "(02) 5550 0123"
    /\b\d{4} \d{3} \d{3,4}\b/, // "0161 496 0123", "0491 570 123"
    /\b\d{3}[.-]\d{4}\b|\d{7,}/, // "555-0123", "5550123"
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gi',
);

/** A cheap test for text that could match CONTACT_PATTERN. */
const CONTACT_HINT_PATTERN = /@|\/\/|www\.|\d{3}[ ).\u2010-\u2013-]{0,4}\d{3}|\+\d/;

/** Returns a token for each phone number, e-mail address and link in `text`. */
export function findContactDetails(text) {
  if (!CONTACT_HINT_PATTERN.test(text)) {
    return [];
  }
  return findMatches(CONTACT_PATTERN, text).map((match) => ({ type: 'contact', value: null, ...getSpan(match) }));
}

export function removeContactDetails(text) {
  return text.replace(CONTACT_PATTERN, ' ').replace(/\s+/g, ' ').trim();
}
