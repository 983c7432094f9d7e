import { renderHook } from '@testing-library/react-native';
import { useSelectionScroll } from './useSelectionScroll';

const inset = 50;
const optionOffsets = { monday: 0, friday: 400 };

function renderOptions(selectedKey) {
  const { result, rerender } = renderHook(
    key => useSelectionScroll(key, inset),
    { initialProps: selectedKey },
  );
  const { scrollRef, measureOption } = result.current;
  const scrollTo = jest.fn();
  scrollRef.current = { scrollTo };
  return {
    selectOption: rerender,
    measureOptions: () =>
      Object.entries(optionOffsets).forEach(([key, x]) =>
        measureOption(key, { nativeEvent: { layout: { x } } }),
      ),
    getScrollOffset: () => scrollTo.mock.lastCall[0].x,
  };
}

it('scrolls to the initial selection once it is measured', () => {
  const { measureOptions, getScrollOffset } = renderOptions('friday');

  measureOptions();

  expect(getScrollOffset()).toBe(350);
});

it('follows a changed selection', () => {
  const { measureOptions, selectOption, getScrollOffset } =
    renderOptions('monday');
  measureOptions();

  selectOption('friday');

  expect(getScrollOffset()).toBe(350);
});

it('follows a selection that changed before the first layout', () => {
  const { measureOptions, selectOption, getScrollOffset } =
    renderOptions('friday');
  selectOption('monday');

  measureOptions();

  expect(getScrollOffset()).toBe(0);
});
