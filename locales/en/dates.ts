/** Each `…Pattern` is a date-fns format string. */
export const dates = {
  timePattern: 'HH:mm',
  dayPattern: 'd MMM',
  dayWithYearPattern: 'd MMM yyyy',
  monthPattern: 'MMM',
  monthWithYearPattern: 'MMMM yyyy',
  today: 'Today',
  yesterday: 'Yesterday',
  dayAndTime: '{{day}} {{time}}',
  minutes: '{{minutes}} min',
  hours: '{{hours}} h',
  hoursAndMinutes: '{{hours}} h {{minutes}} min',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
};
