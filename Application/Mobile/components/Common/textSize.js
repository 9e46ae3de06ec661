import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';
import {textScale} from '../../constants/theme';

const LimitContext = createContext(textScale.most);

/** For text over a picture or in a bar that cannot scroll: it follows the system's size only a little. */
export const CompactText = ({children}) => (
  <LimitContext value={textScale.compact}>{children}</LimitContext>
);

/** The most that text here grows with the system's text size. */
export const useTextLimit = () => useContext(LimitContext);

/** Whether text here is so large that what stands side by side should be stacked. */
export const useLargeText = () =>
  Math.min(useWindowDimensions().fontScale, useTextLimit()) > textScale.compact;
