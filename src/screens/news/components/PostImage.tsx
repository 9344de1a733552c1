import {useEffect, useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';

import {Icon} from '../../../components/Icon';
import {usePostImage} from '../../../hooks/news/usePostImage';

const COVER_ASPECT_RATIO = 2;
const DEFAULT_ASPECT_RATIO = 16 / 9;

interface PostImageProps {
  url: string;
}

function ImageFrame({uri, aspectRatio}: {uri?: string; aspectRatio: number}) {
  return (
    <View
      className="w-full items-center justify-center bg-muted"
      style={{aspectRatio}}>
      {uri === undefined ? (
        <Icon name="image" size={32} tone="secondary" variant="Bulk" />
      ) : (
        <Image
          testID="post-image"
          accessibilityIgnoresInvertColors
          source={{uri}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** Cropped to a fixed ratio, so that the feed does not shift while it loads. */
export function CoverImage({url}: PostImageProps) {
  const uri = usePostImage(url).data?.uri;

  return <ImageFrame uri={uri} aspectRatio={COVER_ASPECT_RATIO} />;
}

/** The uncropped image. */
export function ArticleImage({url}: PostImageProps) {
  const uri = usePostImage(url).data?.uri;
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    if (uri !== undefined) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        () => setAspectRatio(DEFAULT_ASPECT_RATIO),
      );
    }
  }, [uri]);

  return (
    <View className="overflow-hidden rounded-3xl">
      <ImageFrame uri={uri} aspectRatio={aspectRatio} />
    </View>
  );
}

/** Stores an image that the feed does not show, so that its post is complete offline. */
export function ImagePrefetch({url}: PostImageProps) {
  usePostImage(url);
  return null;
}
