import { useWindowDimensions } from 'react-native';

/** Whether the pad must shrink to be seen whole. */
export const useIsShortScreen = () => useWindowDimensions().height < 700;
