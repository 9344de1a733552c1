import {Image, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that a view of `length`, scaled by `scale`, still covers its frame. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const maxOffset = (length * (scale - 1)) / 2;
  return clamp(offset, -maxOffset, maxOffset);
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({uri, label}: {uri: string; label: string}) {
  const frame = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({scaleChange}) => {
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({changeX, changeY}) => {
        const {width, height} = frame.value;
        offsetX.value = clampOffset(
          offsetX.value + changeX,
          width,
          scale.value,
        );
        offsetY.value = clampOffset(
          offsetY.value + changeY,
          height,
          scale.value,
        );
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onStart(() => {
        scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE);
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: clampOffset(offsetX.value, frame.value.width, scale.value)},
      {translateY: clampOffset(offsetY.value, frame.value.height, scale.value)},
      {scale: scale.value},
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({nativeEvent: {layout}}) => {
          frame.value = {width: layout.width, height: layout.height};
        }}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image
            accessible
            accessibilityIgnoresInvertColors
            aria-label={label}
            source={{uri}}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
