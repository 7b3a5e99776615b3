import { fold, matchesSearch, searchWords } from '@office/core/common';
import regions from '@vvo/tzdb/raw-time-zones.json';
import zoneNames from '@vvo/tzdb/time-zones-names.json';

import { inOneLine } from '@/i18n/lines';

/** By its main zone: the part of a country whose clocks agree. */
const regionByZone = new Map(regions.map((region) => [region.name, region]));

/** The country and the largest cities that a zone is known by. */
export function placesIn(zone: string): string {
  const region = regionByZone.get(zone);
  return inOneLine(region?.countryName, region?.mainCities.join(', '));
}

function namesOf(zone: string): string {
  return inOneLine(zone, placesIn(zone), regionByZone.get(zone)?.alternativeName);
}

/** A place's whole name comes first, so that India stands above Indiana. Otherwise `first` leads. */
export function findZones(query: string, first: string[]): string[] {
  const found = [...new Set([...first, ...zoneNames])].filter((zone) =>
    matchesSearch(namesOf(zone), query),
  );
  const exact = found.filter((zone) => {
    const words = fold(`${zone} ${placesIn(zone)}`).split(/[\s/_,]+/);
    return searchWords(query).every((word) => words.includes(word));
  });
  return [...new Set([...exact, ...found])];
}
