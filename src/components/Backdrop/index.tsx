import { memo, useId, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { LIGHT_BACKDROP_STOPS, useAppearance, usePalette } from '../../theme';

/** Fills its parent with the screen background, and matches the status bar to it. */
export const Backdrop = memo(function BackdropComponent(): ReactElement {
  const gradientId = useId();
  const isLight = useAppearance() === 'light';
  const backgroundColor = usePalette().background;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor }]}>
      <StatusBar barStyle={isLight ? 'dark-content' : 'light-content'} />
      {isLight && (
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              {LIGHT_BACKDROP_STOPS.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      )}
    </View>
  );
});
