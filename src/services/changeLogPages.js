import { memoize } from 'es-toolkit';

/** Serialized length in characters; about 150 changes. */
const MIN_PAGE_LENGTH = 32_000;

const measureEntry = memoize((entry) => JSON.stringify(entry).length, { cache: new WeakMap() });

/** Entries are appended or removed but never edited, so pages with the same ID have the same entries. */
function createPage(entries) {
  return { id: `${entries[0].id}:${entries.at(-1).id}:${entries.length}`, entries };
}

/** Splits `changeLog` into full `pages` (`{ id, entries }`) and the `latestEntries`, which do not fill one yet. */
export function paginateChangeLog(changeLog) {
  const pages = [];
  let startIndex = 0;
  let pageLength = 0;
  changeLog.forEach((entry, index) => {
    pageLength += measureEntry(entry);
    if (pageLength < MIN_PAGE_LENGTH) return;
    pages.push(createPage(changeLog.slice(startIndex, index + 1)));
    startIndex = index + 1;
    pageLength = 0;
  });
  return { pages, latestEntries: changeLog.slice(startIndex) };
}
