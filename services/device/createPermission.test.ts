import { PermissionStatus } from 'expo';

import { createPermission } from './createPermission';

describe('createPermission', () => {
  it.each([
    { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
    { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'undetermined' },
    { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'denied' },
    { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
  ])(
    'reports $status with canAskAgain $canAskAgain as $expected',
    async ({ status, canAskAgain, expected }) => {
      const granted = status === PermissionStatus.GRANTED;
      const getResponse = async () => ({ status, canAskAgain, granted, expires: 'never' as const });

      const actual = await createPermission(getResponse, getResponse).getState();

      expect(actual).toBe(expected);
    },
  );
});
