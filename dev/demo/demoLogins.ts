export const DEMO_LOGINS = {
  owner: { email: 'owner@example.com', password: 'brackish-demo', displayName: 'Owner' },
  worker: { email: 'worker@example.com', password: 'brackish-demo', displayName: 'Worker 1' },
};
