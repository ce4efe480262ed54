import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

// Captured before renderRouter installs fake timers, which would drop whatever is scheduled meanwhile.
const { setTimeout, setInterval, clearTimeout } = globalThis;
const timers = new Set<NodeJS.Timeout>();
const intervalCallbacks = new Map<NodeJS.Timeout, () => void>();

function clearTimer(timer: NodeJS.Timeout) {
  clearTimeout(timer);
  timers.delete(timer);
  intervalCallbacks.delete(timer);
}

timeoutManager.setTimeoutProvider({
  setTimeout(callback, delay) {
    const timer = setTimeout(callback, delay);
    timers.add(timer);
    return timer;
  },
  setInterval(callback, delay) {
    const timer = setInterval(callback, delay);
    timers.add(timer);
    intervalCallbacks.set(timer, callback);
    return timer;
  },
  clearTimeout: clearTimer,
  clearInterval: clearTimer,
});
notifyManager.setScheduler((callback) => timeoutManager.setTimeout(callback, 0));
// Responses arrive outside the test's own act() calls.
notifyManager.setNotifyFunction((notify) => act(notify));

/** Drops TanStack Query's pending retries, refetches and cache writes. */
export function clearQueryTimers() {
  timers.forEach(clearTimer);
}

/** Fires every `refetchInterval` now. */
export function runQueryIntervals() {
  act(() => [...intervalCallbacks.values()].forEach((callback) => callback()));
}
