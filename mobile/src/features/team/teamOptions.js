import { toOptions } from '../../utils/collections';

export const TEAM_LEVEL_OPTIONS = toOptions({
  youth: 'Youth',
  highSchool: 'High school',
  college: 'College',
  other: 'Other',
});

/** Hermes cannot list the IANA zones, so the choice is these and the zones already in use. */
const TIME_ZONE_LABELS = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Halifax': 'Atlantic Canada',
  'America/Puerto_Rico': 'Puerto Rico and Dominican Republic',
  'America/Mexico_City': 'Mexico City',
  'Europe/London': 'United Kingdom',
  'Europe/Amsterdam': 'Central Europe',
  'Asia/Taipei': 'Taiwan',
  'Asia/Tokyo': 'Japan and Korea',
  'Australia/Sydney': 'Sydney',
};

export function listTimeZoneOptions(zonesInUse) {
  const zones = new Set([...zonesInUse, ...Object.keys(TIME_ZONE_LABELS)]);
  return [...zones].map((zone) => ({
    value: zone,
    label: TIME_ZONE_LABELS[zone] ?? zone.replaceAll('_', ' '),
  }));
}
