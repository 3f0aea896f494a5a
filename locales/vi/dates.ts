import type { Translations } from '../en';

export const dates: Translations['dates'] = {
  timePattern: 'HH:mm',
  dayPattern: 'dd/MM',
  dayWithYearPattern: 'dd/MM/yyyy',
  monthPattern: "'Th'M",
  monthWithYearPattern: "'Tháng' M/yyyy",
  today: 'Hôm nay',
  yesterday: 'Hôm qua',
  dayAndTime: '{{day}} {{time}}',
  minutes: '{{minutes}} phút',
  hours: '{{hours}} giờ',
  hoursAndMinutes: '{{hours}} giờ {{minutes}} phút',
  days_one: '{{count}} ngày',
  days_other: '{{count}} ngày',
};
