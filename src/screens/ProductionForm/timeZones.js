import { rawTimeZones } from '@vvo/tzdb';
import { deburr, once, sortBy, uniq } from 'es-toolkit';
import { formatTimeZoneName, joinDetails } from '../../text/formats';

const normalizeText = (text) => deburr(text).toLowerCase();

function createOption({ name, alternativeName, countryName, mainCities, group, abbreviation }) {
  const searchTerms = [alternativeName, countryName, abbreviation, ...mainCities, ...group.map(formatTimeZoneName)];
  return {
    id: name,
    aliases: group,
    title: formatTimeZoneName(name),
    description: joinDetails(countryName, alternativeName),
    searchText: normalizeText(` ${searchTerms.join(' ')}`),
  };
}

const listAllOptions = once(() => sortBy(rawTimeZones.map(createOption), ['title']));

/** A phone can report an alias, or a zone that the list lacks, such as UTC. */
function createPinnedOption(timeZone) {
  const title = formatTimeZoneName(timeZone);
  const listedOption = listAllOptions().find(({ aliases }) => aliases.includes(timeZone));
  return { searchText: normalizeText(` ${title}`), ...listedOption, id: timeZone, title };
}

/** Returns { id, title, description } for each zone whose city, country or name matches `query`; pinned zones first. */
export function searchTimeZones(query, pinnedTimeZones) {
  const words = normalizeText(query).split(/[\s,]+/);
  const otherOptions = listAllOptions().filter(({ id }) => !pinnedTimeZones.includes(id));
  return [...uniq(pinnedTimeZones).map(createPinnedOption), ...otherOptions].filter(({ searchText }) =>
    words.every((word) => searchText.includes(` ${word}`)),
  );
}
