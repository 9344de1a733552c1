import {useRef} from 'react';
import {
  useWindowDimensions,
  type LayoutChangeEvent,
  type ScrollView,
} from 'react-native';

/** Centres the selected item of a horizontal ScrollView if it is laid out off screen. */
export function useScrollToSelection() {
  const scrollViewRef = useRef<ScrollView>(null);
  const {width: windowWidth} = useWindowDimensions();

  const scrollToSelection = (event: LayoutChangeEvent): void => {
    const {x, width} = event.nativeEvent.layout;
    if (x + width > windowWidth) {
      scrollViewRef.current?.scrollTo({
        x: x - (windowWidth - width) / 2,
        animated: false,
      });
    }
  };

  return {scrollViewRef, scrollToSelection};
}
