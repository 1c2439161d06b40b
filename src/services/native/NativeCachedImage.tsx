import FastImage from '@d11/react-native-fast-image';
import {StyleSheet} from 'react-native';

import type {CachedImageProps} from '../media';

export function NativeCachedImage({uri, ...props}: CachedImageProps) {
  return (
    <FastImage source={{uri}} style={StyleSheet.absoluteFill} {...props} />
  );
}
