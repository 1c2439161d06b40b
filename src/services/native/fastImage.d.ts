import type {ViewStyle} from 'react-native';

// The library's ImageStyle extends types that React Native no longer exports.
declare module '@d11/react-native-fast-image' {
  interface ImageStyle extends ViewStyle {}
}
