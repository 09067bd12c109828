import { createBackoff } from './backoff';

function recordDelays(randomNumber) {
  const delays = [];
  const scheduler = {
    schedule(_callback, delayMs) {
      delays.push(delayMs);
      return () => {};
    },
    getRandomNumber: () => randomNumber,
  };
  return { delays, backoff: createBackoff(scheduler, () => {}) };
}

test.each([
  [0, [500, 1_000, 2_000, 4_000, 8_000, 15_000, 15_000]],
  [1, [1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
])('delays double up to a limit, with a random number of %i', (randomNumber, expected) => {
  const { delays, backoff } = recordDelays(randomNumber);
  expected.forEach(() => backoff.scheduleRetry());
  expect(delays).toEqual(expected);
});

test('a reset returns to the first delay', () => {
  const { delays, backoff } = recordDelays(1);
  backoff.scheduleRetry();
  backoff.reset();
  backoff.scheduleRetry();
  expect(delays).toEqual([1_000, 1_000]);
});
