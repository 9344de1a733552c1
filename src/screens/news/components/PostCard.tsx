import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {SectionBadge} from '../../../components/SectionBadge';
import {Text} from '../../../components/Text';
import {splitParagraphs} from '../../../formatters/articleText';
import {useFormatters} from '../../../formatters/useFormatters';
import type {Post} from '../../../services/news';
import {CoverImage, ImagePrefetch} from './PostImage';

export const PostCard = memo(({post}: {post: Post}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimeAgo} = useFormatters();
  const [coverUrl, ...otherImageUrls] = post.image_urls;
  const age = formatTimeAgo(post.published_at);
  const label = [
    post.title,
    post.section_name ?? t('news.clubWide'),
    age,
    ...(post.is_unread ? [t('news.unread')] : []),
  ].join(', ');

  return (
    <Card
      padding="none"
      accessibilityLabel={label}
      onPress={() => navigation.navigate('NewsDetail', {postId: post.id})}>
      {coverUrl !== undefined && <CoverImage url={coverUrl} />}
      {otherImageUrls.map(url => (
        <ImagePrefetch key={url} url={url} />
      ))}
      <View className="gap-1.5 p-4">
        <View className="flex-row flex-wrap items-center gap-2">
          <SectionBadge sectionName={post.section_name} />
          <Text variant="caption" tone="secondary" className="grow">
            {age}
          </Text>
          {post.is_unread && <Badge tone="info" label={t('news.unread')} />}
        </View>
        <Text
          variant={coverUrl === undefined ? 'subheading' : 'heading'}
          weight={post.is_unread ? 'semibold' : 'regular'}
          numberOfLines={3}>
          {post.title}
        </Text>
        <Text tone="secondary" numberOfLines={2}>
          {splitParagraphs(post.body)[0]}
        </Text>
      </View>
    </Card>
  );
});
