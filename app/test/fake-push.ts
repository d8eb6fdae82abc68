/** A `Push` service that has no permission until it is asked, and whose events the test emits. */
export function createFakePush({ grantsPermission = true } = {}) {
  let isGranted = false;
  const createWatch = () => jest.fn().mockReturnValue(() => undefined);
  const [watchToken, watchArrivals, watchTaps] = [createWatch(), createWatch(), createWatch()];

  return {
    hasPermission: jest.fn(async () => isGranted),
    requestPermission: jest.fn(async () => {
      isGranted = grantsPermission;
      return isGranted;
    }),
    fetchToken: jest.fn(async () => 'ExponentPushToken[first]'),
    watchToken,
    watchArrivals,
    watchTaps,
    emitTokenChange: () => watchToken.mock.lastCall?.[0](),
    emitArrival: () => watchArrivals.mock.lastCall?.[0](),
    emitTap: (data: unknown) => watchTaps.mock.lastCall?.[0](data),
  };
}
