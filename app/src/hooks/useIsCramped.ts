import { useWindowDimensions } from 'react-native';

const LEAST_ROOMY_WIDTH = 330;

/** True on the narrowest phones, and on wider ones once large text leaves as few words to a line. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < LEAST_ROOMY_WIDTH;
}
