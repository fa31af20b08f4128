import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

/** Renders the hook for a scroll view whose focused input is 60 pt tall and starts at `inputTop`. */
async function renderScrollView(inputTop) {
  const input = { measureLayout: (ancestor, onMeasure) => onMeasure(0, inputTop, 300, 60) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const { ref, innerViewRef, onLayout } = (await renderHook(useScrollToFocusedInput)).result.current;
  ref.current = { scrollTo: jest.fn() };
  innerViewRef.current = {};
  return { scrollTo: ref.current.scrollTo, setHeight: (height) => onLayout({ nativeEvent: { layout: { height } } }) };
}

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

test('scrolls to the input when the view shrinks before the keyboard event, as on iOS', async () => {
  const { scrollTo, setHeight } = await renderScrollView(500);

  setHeight(300);
  showKeyboard();

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 300 });
});

test('scrolls to the input when the view shrinks after the keyboard event, as on Android', async () => {
  const { scrollTo, setHeight } = await renderScrollView(500);

  showKeyboard();
  setHeight(300);

  expect(scrollTo).toHaveBeenLastCalledWith({ y: 300 });
});

test('does not scroll without a keyboard', async () => {
  const { scrollTo, setHeight } = await renderScrollView(500);

  setHeight(300);

  expect(scrollTo).not.toHaveBeenCalled();
});
