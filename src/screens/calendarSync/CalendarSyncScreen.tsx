import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {HeroCard} from '../../components/Card';
import {BackHeader} from '../../components/Header';
import {IconCircle} from '../../components/IconCircle';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {ScrollContainer} from '../../components/ScrollContainer';
import {SkeletonList} from '../../components/Skeleton';
import {Text} from '../../components/Text';
import {useCalendarFeedUrlQuery} from '../../hooks/calendarSync/useCalendarFeed';
import {FeedLinkSection} from './components/FeedLinkSection';
import {SubscribeActions} from './components/SubscribeActions';

export function CalendarSyncScreen() {
  const {t} = useTranslation();
  const query = useCalendarFeedUrlQuery();

  return (
    <Screen header={<BackHeader title={t('calendarSync.title')} />}>
      <ScrollContainer>
        <HeroCard className="gap-4">
          <IconCircle icon="calendarTick" tone="accent" />
          <View className="gap-1">
            <Text variant="heading">{t('calendarSync.headline')}</Text>
            <Text>{t('calendarSync.explanation')}</Text>
          </View>
        </HeroCard>
        {query.data === undefined ? (
          <QueryFallback query={query} skeleton={<SkeletonList count={1} />} />
        ) : (
          <SubscribeActions />
        )}
        {query.data ? <FeedLinkSection feedUrl={query.data} /> : null}
      </ScrollContainer>
    </Screen>
  );
}
