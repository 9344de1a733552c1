import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ArticleText} from '../../components/ArticleText';
import {BackHeader} from '../../components/Header';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {SectionBadge} from '../../components/SectionBadge';
import {Text} from '../../components/Text';
import {
  isUnavailableError,
  UnavailableState,
} from '../../components/UnavailableState';
import {useFormatters} from '../../formatters/useFormatters';
import {useMarkPostRead} from '../../hooks/news/useMarkRead';
import {usePostQuery} from '../../hooks/news/useNews';
import type {RootScreenProps} from '../../navigation/types';
import type {Post} from '../../services/news';
import {ArticleImage} from './components/PostImage';
import {PostSkeleton} from './components/PostSkeleton';

function Article({post}: {post: Post}) {
  const {formatDate} = useFormatters();
  const [coverUrl, ...otherImageUrls] = post.image_urls;
  useMarkPostRead(post);

  return (
    <View className="gap-5">
      {coverUrl !== undefined && <ArticleImage url={coverUrl} />}
      <View className="gap-2.5">
        <View className="flex-row flex-wrap items-center gap-2">
          <SectionBadge sectionName={post.section_name} />
          <Text tone="secondary">{formatDate(post.published_at, 'long')}</Text>
        </View>
        <Text role="heading" variant="title">
          {post.title}
        </Text>
        <ArticleText text={post.body} />
      </View>
      {otherImageUrls.map(url => (
        <ArticleImage key={url} url={url} />
      ))}
    </View>
  );
}

function PostContent({postId}: {postId: string}) {
  const {t} = useTranslation();
  const postQuery = usePostQuery(postId);

  if (isUnavailableError(postQuery.error)) {
    return <UnavailableState message={t('news.unavailable')} />;
  }
  if (postQuery.data === undefined) {
    return <QueryFallback query={postQuery} skeleton={<PostSkeleton />} />;
  }
  return (
    <ScrollContainer onRefresh={postQuery.refetch}>
      <Article post={postQuery.data} />
    </ScrollContainer>
  );
}

export function NewsDetailScreen({route}: RootScreenProps<'NewsDetail'>) {
  const {t} = useTranslation();

  return (
    <Screen header={<BackHeader title={t('news.title')} />}>
      <PostContent postId={route.params.postId} />
    </Screen>
  );
}
