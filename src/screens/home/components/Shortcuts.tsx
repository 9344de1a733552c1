import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconCircle} from '../../../components/IconCircle';
import {getDatePart} from '../../../formatters/calendarDates';
import {useFormatters} from '../../../formatters/useFormatters';
import {useMembership} from '../../../hooks/session/useMembership';
import type {Home} from '../../../services/home';
import {ShortcutTile} from './ShortcutTile';

export function Shortcuts({home}: {home: Home}) {
  const {status} = useMembership();

  if (status === 'ended') {
    return (
      <View className="flex-row flex-wrap gap-3">
        <ReceiptsTile />
        <SwitchClubTile />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-3">
      <NewsTile unreadCount={home.unread_count} />
      {home.rebooking_suggestion ? (
        <RebookingTile suggestion={home.rebooking_suggestion} />
      ) : (
        <DocumentsTile />
      )}
    </View>
  );
}

function NewsTile({unreadCount}: {unreadCount: number}) {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ShortcutTile
      icon={<IconCircle icon="news" />}
      title={
        unreadCount > 0
          ? t('home.news.unread', {count: unreadCount})
          : t('home.news.allRead')
      }
      subtitle={t('home.news.subtitle')}
      onPress={() => navigation.navigate('Tabs', {screen: 'News'})}
    />
  );
}

function RebookingTile({
  suggestion,
}: {
  suggestion: NonNullable<Home['rebooking_suggestion']>;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatWeekdayTime} = useFormatters();
  // No-break spaces make the subtitle wrap before the time, not inside it.
  const time = formatWeekdayTime(suggestion.start).replace(/ /g, '\u00a0');

  return (
    <ShortcutTile
      icon={<IconCircle icon="repeat" tone="accent" variant="Linear" />}
      title={t('bookings.bookAgain')}
      subtitle={`${suggestion.resource_name} · ${time}`}
      onPress={() =>
        navigation.navigate('ResourceDay', {
          resourceId: suggestion.resource_id,
          date: getDatePart(suggestion.start),
          start: suggestion.start,
        })
      }
    />
  );
}

function DocumentsTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ShortcutTile
      icon={<IconCircle icon="folder" tone="accent" />}
      title={t('home.documents.title')}
      subtitle={t('home.documents.subtitle')}
      onPress={() =>
        navigation.navigate('Tabs', {
          screen: 'Club',
          params: {view: 'documents'},
        })
      }
    />
  );
}

function ReceiptsTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ShortcutTile
      icon={<IconCircle icon="receipt" tone="success" />}
      title={t('home.receipts.title')}
      subtitle={t('home.receipts.subtitle')}
      onPress={() => navigation.navigate('Fees')}
    />
  );
}

function SwitchClubTile() {
  const {t} = useTranslation();
  const navigation = useNavigation();

  return (
    <ShortcutTile
      icon={<IconCircle icon="swap" variant="Linear" />}
      title={t('home.switchClub.title')}
      subtitle={t('home.switchClub.subtitle')}
      onPress={() => navigation.navigate('SwitchClub')}
    />
  );
}
