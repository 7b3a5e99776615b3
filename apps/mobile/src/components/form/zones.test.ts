import { findZones } from './zones';

it.each([
  ['Delhi', 'Asia/Kolkata'],
  ['india', 'Asia/Kolkata'],
  ['Beijing', 'Asia/Shanghai'],
  ['san francisco', 'America/Los_Angeles'],
  ['new york', 'America/New_York'],
  ['Munich', 'Europe/Berlin'],
])('finds the zone of %s first', (query, zone) => {
  expect(findZones(query, ['UTC'])[0]).toBe(zone);
});
