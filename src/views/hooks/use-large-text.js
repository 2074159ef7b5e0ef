import { useWindowDimensions } from 'react-native'

const LARGE_FONT_SCALE = 1.3

/** Whether text is so large that what shares a line should be stacked. */
export const useLargeText = () => useWindowDimensions().fontScale >= LARGE_FONT_SCALE
