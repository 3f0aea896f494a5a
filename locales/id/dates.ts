import type { Translations } from '../en';

export const dates: Translations['dates'] = {
  timePattern: 'HH.mm',
  dayPattern: 'd MMM',
  dayWithYearPattern: 'd MMM yyyy',
  monthPattern: 'MMM',
  monthWithYearPattern: 'MMMM yyyy',
  today: 'Hari ini',
  yesterday: 'Kemarin',
  dayAndTime: '{{day}} {{time}}',
  minutes: '{{minutes}} mnt',
  hours: '{{hours}} jam',
  hoursAndMinutes: '{{hours}} jam {{minutes}} mnt',
  days_one: '{{count}} hari',
  days_other: '{{count}} hari',
};
