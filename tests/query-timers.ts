import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// Captured before renderRouter installs fake timers, which would drop whatever is scheduled meanwhile.
const { setTimeout, clearTimeout } = globalThis;
const timeouts = new Set<NodeJS.Timeout>();
const intervalCallbacks = new Map<number, () => void>();
let lastIntervalId = 0;

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timeout = setTimeout(callback, delay);
    timeouts.add(timeout);
    return timeout;
  },
  clearTimeout,
  // Intervals fire only through runQueryIntervals, so request counts do not depend on a test's duration.
  setInterval(callback) {
    lastIntervalId += 1;
    intervalCallbacks.set(lastIntervalId, callback);
    return lastIntervalId;
  },
  clearInterval: (intervalId) => void intervalCallbacks.delete(intervalId),
});
notifyManager.setScheduler((callback) => timeoutManager.setTimeout(callback, 0));
// Responses arrive outside the test's own act() calls.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Drops TanStack Query's pending retries, refetches and cache writes. */
export function clearQueryTimers() {
  timeouts.forEach((timeout) => clearTimeout(timeout));
  timeouts.clear();
  intervalCallbacks.clear();
}

/** Fires every `refetchInterval` now. */
export function runQueryIntervals() {
  act(() => [...intervalCallbacks.values()].forEach((callback) => callback()));
}
