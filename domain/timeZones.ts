import { rawTimeZones, type RawTimeZone } from '@vvo/tzdb';
import { getTimezoneOffset } from 'date-fns-tz';

import { foldText } from './foldText';

/** `group` holds every IANA name, legacy aliases included, that shows the zone's time. */
export type TimeZone = Pick<
  RawTimeZone,
  'name' | 'group' | 'countryName' | 'mainCities' | 'rawOffsetInMinutes'
>;

const UTC: TimeZone = {
  name: 'UTC',
  group: ['UTC', 'Etc/UTC', 'GMT', 'Etc/GMT'],
  countryName: '',
  mainCities: ['UTC'],
  rawOffsetInMinutes: 0,
};

/** Leaves out Antarctica, whose research stations would crowd the suggestions. */
const TIME_ZONES: TimeZone[] = [UTC, ...rawTimeZones.filter((zone) => zone.continentCode !== 'AN')];

const searchKeysByZone = new Map<TimeZone, string[]>();

export function findTimeZone(name: string): TimeZone | undefined {
  return (
    TIME_ZONES.find((zone) => zone.name === name) ??
    TIME_ZONES.find((zone) => zone.group.includes(name))
  );
}

/**
 * Returns `name`, or an alias when the phone's time zone data predates it: Hermes formats with the
 * system's data, in which Europe/Kyiv can still be Europe/Kiev.
 */
export function resolveTimeZone(name: string): string {
  const isSupported = (candidate: string) => !Number.isNaN(getTimezoneOffset(candidate));
  return isSupported(name) ? name : (findTimeZone(name)?.group.find(isSupported) ?? name);
}

/** Lists the zone called `name`, then the others with its standard offset. */
export function listSuggestedTimeZones(name: string): TimeZone[] {
  const namedZone = findTimeZone(name) ?? UTC;
  const otherZones = TIME_ZONES.filter(
    (zone) => zone !== namedZone && zone.rawOffsetInMinutes === namedZone.rawOffsetInMinutes,
  );
  return [namedZone, ...otherZones];
}

/** Matches a city, country or IANA name, ignoring case, accents, spaces and punctuation. */
export function searchTimeZones(query: string): TimeZone[] {
  const searchKey = toSearchKey(query);
  return TIME_ZONES.filter((zone) => getSearchKeys(zone).some((key) => key.includes(searchKey)));
}

/** "Ho Chi Minh City, Vietnam". A name that the database lacks is returned unchanged. */
export function describeTimeZone(name: string): string {
  const zone = findTimeZone(name);
  return zone ? [zone.mainCities[0], zone.countryName].filter(Boolean).join(', ') : name;
}

/** "UTC+05:30", outside daylight saving time. */
export function formatUtcOffset({ rawOffsetInMinutes }: TimeZone): string {
  const sign = rawOffsetInMinutes < 0 ? '−' : '+';
  const totalMinutes = Math.abs(rawOffsetInMinutes);
  const parts = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  return `UTC${sign}${parts.map((part) => String(part).padStart(2, '0')).join(':')}`;
}

function getSearchKeys(zone: TimeZone): string[] {
  const searchKeys =
    searchKeysByZone.get(zone) ??
    [zone.countryName, ...zone.mainCities, ...zone.group].map(toSearchKey);
  searchKeysByZone.set(zone, searchKeys);
  return searchKeys;
}

function toSearchKey(text: string): string {
  return foldText(text).replace(/[\s/_,.'’-]/g, '');
}
