import {StyleSheet} from 'react-native';

export const overlayStyles = StyleSheet.create({
  /** Touches between the children reach the map. Tailwind has no class for `box-none`. */
  container: {pointerEvents: 'box-none'},
});
