import { fold, matchesSearch, searchWords } from '@office/core/common';
import regions from '@vvo/tzdb/raw-time-zones.json';
import zoneNames from '@vvo/tzdb/time-zones-names.json';

import { formatZone } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { inAList, inOneLine } from '@/i18n/lines';

/** A region is the part of a country whose clocks agree. It is named by its main zone. */
const regionByZone = new Map(regions.map((region) => [region.name, region]));

function englishPlacesIn(zone: string): string[] {
  const region = regionByZone.get(zone);
  return region ? [region.countryName, ...region.mainCities] : [];
}

/** The country and the largest cities that a zone is known by, as far as the language names them. */
export function placesIn(zone: string): string {
  const { places } = useLanguage.getState();
  const english = englishPlacesIn(zone);
  const [country, ...cities] = places ? english.flatMap((name) => places[name] ?? []) : english;
  return inOneLine(country, inAList(cities));
}

/** A zone is found by its English names too. */
function namesOf(zone: string): string {
  return inOneLine(zone, ...englishPlacesIn(zone), formatZone(zone), placesIn(zone));
}

/** Whole words match first, so that India stands above Indiana. Then come the zones in `first`. */
export function findZones(query: string, first: string[]): string[] {
  const found = [...new Set([...first, ...zoneNames])].filter((zone) =>
    matchesSearch(inOneLine(namesOf(zone), regionByZone.get(zone)?.alternativeName), query),
  );
  const exact = found.filter((zone) => {
    const words = fold(namesOf(zone)).split(/[\s/_,、]+/);
    return searchWords(query).every((word) => words.includes(word));
  });
  return [...new Set([...exact, ...found])];
}
