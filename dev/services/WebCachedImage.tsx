import type {CachedImageProps} from '@/services/media';

const FILL_STYLE = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
} as const;

export function WebCachedImage({uri, resizeMode, ...props}: CachedImageProps) {
  return (
    <img
      alt=""
      src={uri}
      draggable={false}
      style={{...FILL_STYLE, objectFit: resizeMode}}
      {...props}
    />
  );
}
