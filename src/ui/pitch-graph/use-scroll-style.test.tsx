import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useScrollStyle } from './use-scroll-style';

const RUNNING = { timeSec: 10, playbackRate: 1, refreshIntervalSec: 0.25, pixelsPerSec: 100 };

const drawFrame = () => act(() => jest.advanceTimersByTime(20));

const createStyle = (translateX: number, transitionDuration: number) => ({
  transform: [{ translateX }],
  transitionDuration,
});

function renderRunningScroll() {
  jest.useFakeTimers();
  const hook = renderHook(
    ({ pixelsPerSec, ...clock }) => useScrollStyle(clock, { pixelsPerSec, pixelsPerSemitone: 10 }),
    { initialProps: RUNNING },
  );
  drawFrame();
  return hook;
}

test('a running graph moves toward where it will be when the transition ends', () => {
  const { result, rerender } = renderRunningScroll();
  rerender({ ...RUNNING, timeSec: 10.25, playbackRate: 0.5 });
  expect(result.current).toMatchObject(createStyle(-1050, 500));
});

test.each([
  ['a pause', { playbackRate: 0 }, -1000],
  ['a seek forward', { timeSec: 20 }, -2000],
  ['a seek back', { timeSec: 9.75 }, -975],
  ['a change of width', { pixelsPerSec: 200 }, -2000],
])('%s is not animated', (_, changes, expectedX) => {
  const { result, rerender } = renderRunningScroll();
  rerender({ ...RUNNING, ...changes });
  expect(result.current).toMatchObject(createStyle(expectedX, 0));
});

test('scrolling resumes one frame after a seek', () => {
  const { result, rerender } = renderRunningScroll();
  rerender({ ...RUNNING, timeSec: 20 });
  drawFrame();
  expect(result.current).toMatchObject(createStyle(-2050, 500));
});

test('a change of width requests the current time', () => {
  const { rerender } = renderRunningScroll();
  const refreshTime = jest.fn();
  rerender({ ...RUNNING, refreshTime });
  expect(refreshTime).not.toHaveBeenCalled();
  rerender({ ...RUNNING, refreshTime, pixelsPerSec: 200 });
  expect(refreshTime).toHaveBeenCalled();
});

test('a return to the foreground is not animated', () => {
  const { result } = renderRunningScroll();
  const [, handleStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => handleStateChange('active'));
  expect(result.current).toMatchObject(createStyle(-1000, 0));
});
