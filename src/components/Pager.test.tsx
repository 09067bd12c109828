import { fireEvent, render, screen } from '@testing-library/react-native';
import PagerView from 'react-native-pager-view';

import { Pager } from './Pager';

function createPager(selectedIndex) {
  return (
    <Pager
      pageCount={3}
      selectedIndex={selectedIndex}
      onSelect={() => {}}
      renderPage={() => null}
    />
  );
}

function renderPager() {
  render(createPager(0));
  return jest
    .spyOn(screen.UNSAFE_getByType(PagerView).instance, 'setPageWithoutAnimation')
    .mockImplementation();
}

test('moves to the page of a pressed tab', () => {
  const setPage = renderPager();

  screen.rerender(createPager(2));

  expect(setPage).toHaveBeenCalledWith(2);
});

test('does not interrupt the animation of a swipe', () => {
  const setPage = renderPager();

  fireEvent(screen.getByTestId('pager'), 'pageSelected', { nativeEvent: { position: 1 } });
  screen.rerender(createPager(1));

  expect(setPage).not.toHaveBeenCalled();
});
