import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';

/** The one use of expo-image. By default it would keep photos in a cache on disk. */
export function Picture({
  uri,
  style,
  ...props
}: Omit<ImageProps, 'source' | 'cachePolicy' | 'placeholder'> & { uri: string }) {
  return (
    <Image
      accessible={false}
      autoplay={false}
      contentFit="contain"
      {...props}
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}
