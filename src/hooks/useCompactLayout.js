import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Returns whether a narrow phone or large text leaves too little room to set a row's parts side by side. */
export function useCompactLayout() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Returns whether the phone is narrow, whatever its text size. */
export function useNarrowWindow() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
