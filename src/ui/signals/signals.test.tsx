import { act, render, renderHook, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';

import { mapSignal, useSignal } from './signal';
import { SignalPath } from './signal-path';
import { SignalText } from './signal-text';
import { SignalTransform } from './signal-transform';

test('a mapped signal converts each value once', () => {
  const store = createStore(() => 1);
  const convert = jest.fn((value: number) => 2 * value);
  const signal = mapSignal(store, convert);
  signal.getState();
  store.setState(2);
  expect([signal.getState(), signal.getState()]).toEqual([4, 4]);
  expect(convert.mock.calls).toEqual([[1], [2]]);
});

test('useSignal renders only when the selection changes', () => {
  const store = createStore(() => 1.1);
  const renderedValues = [];
  renderHook(() => renderedValues.push(useSignal(store, (value) => [Math.floor(value)])));
  act(() => store.setState(1.9));
  act(() => store.setState(2));
  expect(renderedValues).toEqual([[1], [2]]);
});

test('a text follows its signal', () => {
  const store = createStore(() => 'Flat');
  render(<SignalText text={store} />);
  act(() => store.setState('Sharp'));
  expect(screen.root).toHaveTextContent('Sharp');
});

test('a path follows its signal', () => {
  const store = createStore(() => 'M0 0L1 1');
  render(<SignalPath pathData={store} />);
  act(() => store.setState('M0 0L2 2'));
  expect(screen.root).toHaveProp('d', 'M0 0L2 2');
});

test('a transform follows its signal', () => {
  const store = createStore(() => 0);
  render(<SignalTransform operation="translateY" amount={store} style={null} />);
  act(() => store.setState(-12));
  expect(screen.root).toHaveStyle({ transform: [{ translateY: -12 }] });
});
