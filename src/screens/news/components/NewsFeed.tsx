import {useTranslation} from 'react-i18next';

import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {VirtualList} from '../../../components/VirtualList';
import {getPaginationProps} from '../../../hooks/app/pagination';
import {useNewsFeedQuery} from '../../../hooks/news/useNews';
import type {SectionFilter} from '../../../services/news';
import {RestrictionNotice} from '../../membership/components/RestrictionNotice';
import {PostCard} from './PostCard';
import {PostSkeleton} from './PostSkeleton';

interface NewsFeedProps {
  filter: SectionFilter;
  onClearFilter: () => void;
}

export function NewsFeed({filter, onClearFilter}: NewsFeedProps) {
  const {t} = useTranslation();
  const feed = useNewsFeedQuery(filter);

  if (feed.data === undefined) {
    return <QueryFallback query={feed} skeleton={<PostSkeleton />} />;
  }

  const emptyAction =
    filter === null
      ? {label: t('news.empty.refresh'), onPress: feed.refetch}
      : {label: t('news.empty.showAll'), onPress: onClearFilter};

  return (
    <VirtualList
      data={feed.data}
      keyExtractor={post => post.id}
      getItemType={post => (post.image_urls.length > 0 ? 'image' : 'text')}
      renderItem={({item}) => <PostCard post={item} />}
      onRefresh={feed.refetch}
      {...getPaginationProps(feed)}
      ListHeaderComponent={<RestrictionNotice className="pb-3.5" area="news" />}
      ListEmptyComponent={
        <EmptyState
          icon="news"
          tone="info"
          title={t('news.empty.title')}
          message={t('news.empty.message')}
          action={{...emptyAction, variant: 'secondary'}}
        />
      }
    />
  );
}
