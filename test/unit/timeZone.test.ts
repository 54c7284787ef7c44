import { refreshTimeZone } from "../../utils/timeZone";

const CACHE_SIZE = 32;

/** Like Hermes, answers from a small cache, and sees a new zone only after a miss. */
const emulateOffsetCache = (getDeviceOffset) => {
  let cachedOffset = getDeviceOffset();
  let cachedTimes = [];
  jest.spyOn(Date.prototype, "getTimezoneOffset").mockImplementation(function () {
    const offset = cachedOffset;
    if (!cachedTimes.includes(this.getTime())) {
      cachedOffset = getDeviceOffset();
      cachedTimes = [...cachedTimes, this.getTime()].slice(-CACHE_SIZE);
    }
    return offset;
  });
};

afterEach(() => jest.restoreAllMocks());

test("refreshTimeZone makes cached dates follow each change of zone", () => {
  let deviceOffset = 300;
  emulateOffsetCache(() => deviceOffset);
  for (deviceOffset of [300, -540, 0, 300]) {
    refreshTimeZone();
    expect(new Date(0).getTimezoneOffset()).toBe(deviceOffset);
  }
});
