import { getSyncStatus } from "./sync-status";

const emptyBacklog = { unsentChangeCount: 0, refusedChangeCount: 0, hasPulled: true };
const idleActivity = { isOnline: true, sync: null, uploads: [] };
const createJob = (status, fields = {}) => ({
  key: "key",
  status,
  progress: 0,
  errorCode: null,
  ...fields,
});

test.each([
  ["a periodic check", "synced", {}, { sync: createJob("running") }],
  ["an unsent change", "syncing", { unsentChangeCount: 1 }, {}],
  ["a phone that has never pulled", "syncing", { hasPulled: false }, {}],
  ["a pull of several pages", "syncing", {}, { sync: createJob("running", { progress: 0.5 }) }],
  ["no network and no work", "offline", {}, { isOnline: false }],
  ["an unsent change with no network", "waiting", { unsentChangeCount: 1 }, { isOnline: false }],
  ["a failing server", "waiting", {}, { sync: createJob("retrying", { errorCode: "BUSY" }) }],
  ["a refused change", "blocked", { refusedChangeCount: 1 }, {}],
  [
    "a full quota",
    "blocked",
    {},
    { uploads: [createJob("failed", { errorCode: "QUOTA_EXCEEDED" })] },
  ],
])("%s shows as %s", (_description, expectedState, backlog, activity) => {
  const status = getSyncStatus({ ...emptyBacklog, ...backlog }, { ...idleActivity, ...activity });
  expect(status.state).toBe(expectedState);
});
