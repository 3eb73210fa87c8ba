const getSystemTimeMs = Date.now;

/** Moves `Date.now` forward while real timers keep running. */
export function skipSeconds(seconds: number) {
  const offsetMs = Date.now() - getSystemTimeMs() + seconds * 1000;
  jest.spyOn(Date, 'now').mockImplementation(() => getSystemTimeMs() + offsetMs);
}
