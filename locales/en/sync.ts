export const sync = {
  offline: 'Offline',
  pendingCount_one: '{{count}} pending item',
  pendingCount_other: '{{count}} pending items',
  rejectedCount: '{{count}} not saved',
  rejectedToast_one: '{{count}} entry was not saved',
  rejectedToast_other: '{{count}} entries were not saved',
  view: 'View',
  wrongClock: 'This phone’s clock is wrong. Entries use the server’s time.',
};
