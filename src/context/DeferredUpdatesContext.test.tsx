import { act, render, renderHook, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createStore } from 'zustand';

import {
  DeferredUpdates,
  MAXIMUM_DEFERRAL_MS,
  useDeferrableStore,
  useStartDeferring,
} from './DeferredUpdatesContext';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Counter({ store }) {
  return <Text testID="count">{useDeferrableStore(store, ({ count }) => count)}</Text>;
}

/** Renders a counter in a tab of a screen, then changes the count from 0 to 1. */
function renderAndIncrement(initialVisibility) {
  const store = createStore(() => ({ count: 0 }));
  const counter = <Counter store={store} />;
  const buildTree = ({ isScreenHidden = false, isTabHidden = false }) => (
    <DeferredUpdates isHidden={isScreenHidden}>
      <DeferredUpdates isHidden={isTabHidden}>{counter}</DeferredUpdates>
    </DeferredUpdates>
  );
  render(buildTree(initialVisibility));
  act(() => store.setState({ count: 1 }));
  return { showAll: () => screen.rerender(buildTree({})) };
}

test('visible content renders a change immediately', () => {
  renderAndIncrement({});

  expect(screen.getByTestId('count')).toHaveTextContent('1');
});

test.each(['isScreenHidden', 'isTabHidden'])('%s defers a change', (flag) => {
  renderAndIncrement({ [flag]: true });

  expect(screen.getByTestId('count')).toHaveTextContent('0');
});

test('hidden content renders a deferred change when it is shown', () => {
  const { showAll } = renderAndIncrement({ isScreenHidden: true, isTabHidden: true });

  showAll();

  expect(screen.getByTestId('count')).toHaveTextContent('1');
});

test('content that stays hidden renders a change after the maximum deferral', () => {
  renderAndIncrement({ isScreenHidden: true });

  act(() => jest.advanceTimersByTime(MAXIMUM_DEFERRAL_MS));

  expect(screen.getByTestId('count')).toHaveTextContent('1');
});

test('visible content defers a change until its last deferral ends', () => {
  const store = createStore(() => ({ count: 0 }));
  const { result } = renderHook(
    () => ({ count: useDeferrableStore(store, ({ count }) => count), start: useStartDeferring() }),
    { wrapper: ({ children }) => <DeferredUpdates isHidden={false}>{children}</DeferredUpdates> },
  );
  const [stopFirst, stopSecond] = [result.current.start(), result.current.start()];
  act(() => store.setState({ count: 1 }));

  act(stopFirst);
  expect(result.current.count).toBe(0);
  act(stopSecond);
  expect(result.current.count).toBe(1);
});
