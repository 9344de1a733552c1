import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';

import {Card} from '../../../components/Card';
import {IconCircle} from '../../../components/IconCircle';
import {Notice} from '../../../components/Notice';
import {SearchField} from '../../../components/SearchField';
import {SkeletonList} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {VirtualList} from '../../../components/VirtualList';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useClubSearch} from '../../../hooks/onboarding/useClubSearch';
import {ClubCard} from './ClubCard';

const MAX_QUERY_LENGTH = 100;

interface ClubSearchListProps {
  /** Scrolls with the list, above the search field. */
  header?: ReactNode;
  /** Shown until the query is long enough to search. */
  idleContent: ReactElement;
  onSelect: (clubId: string) => void;
}

function SearchStatus({search}: {search: ReturnType<typeof useClubSearch>}) {
  const {t} = useTranslation();
  const getErrorMessage = useErrorMessage();

  if (search.isError) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(search.error)}
        action={{label: t('components.retry'), onPress: search.refetch}}
      />
    );
  }
  if (search.isPending || search.isPlaceholderData) {
    return <SkeletonList count={2} />;
  }
  // Compact, because the open keyboard covers the lower half of the screen.
  return (
    <Card className="flex-row items-center gap-3">
      <IconCircle icon="search" variant="Bulk" />
      <Text role="status" variant="label" className="flex-1">
        {t('onboarding.clubPicker.noResults')}
      </Text>
    </Card>
  );
}

export function ClubSearchList({
  header,
  idleContent,
  onSelect,
}: ClubSearchListProps) {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const search = useClubSearch(query);

  const selectResult = (clubId: string) => {
    Keyboard.dismiss();
    onSelect(clubId);
  };

  return (
    <VirtualList
      data={search.isEnabled ? search.data : []}
      keyExtractor={club => club.id}
      renderItem={({item}) => <ClubCard club={item} onSelect={selectResult} />}
      ListHeaderComponent={
        <View className="gap-3.5 pb-3.5">
          {header}
          <SearchField
            label={t('onboarding.clubPicker.search')}
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        search.isEnabled ? <SearchStatus search={search} /> : idleContent
      }
    />
  );
}
