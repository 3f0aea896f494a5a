export const account = {
  title: 'Account',
  saveName: 'Save name',
  nameSaved: 'Name saved',
  changePassword: 'Change password',
  changePasswordIntro: 'You stay signed in on this phone. Your other phones are signed out.',
  currentPassword: 'Current password',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'You need a connection to sign in again.',
  signOutPending_one:
    '{{count}} pending item has not been sent yet. It stays on this phone, and is sent when you next sign in here.',
  signOutPending_other:
    '{{count}} pending items have not been sent yet. They stay on this phone, and are sent when you next sign in here.',
  delete: 'Delete account',
  deleteIntro:
    'This removes your account and takes you off every farm. The entries that you made stay in each farm’s records, under “Former member”.',
  deletePending_one: '{{count}} pending item has not been sent yet, and will be lost.',
  deletePending_other: '{{count}} pending items have not been sent yet, and will be lost.',
  ownedFarmsTitle: 'You own {{farmNames}}',
  ownedFarmsMessage:
    'Before you delete your account, make another member the owner in Members, or delete the farm in Farm settings.',
  deleteTitle: 'Delete your account?',
  deleteMessage: 'This cannot be undone.',
  deleteForGood: 'Delete for good',
  deleted: 'Your account was deleted',
};
