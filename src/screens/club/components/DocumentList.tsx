import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {SearchField} from '../../../components/SearchField';
import {VirtualList} from '../../../components/VirtualList';
import {useDocumentsQuery} from '../../../hooks/documents/useDocuments';
import {RestrictionNotice} from '../../membership/components/RestrictionNotice';
import {searchDocuments} from '../documentFiles';
import {DocumentCard} from './DocumentCard';

export function DocumentList() {
  const {t} = useTranslation();
  const documents = useDocumentsQuery();
  const [searchQuery, setSearchQuery] = useState('');

  if (documents.data === undefined) {
    return <QueryFallback query={documents} />;
  }

  const hasDocuments = documents.data.length > 0;
  const emptyKey = hasDocuments ? 'noMatch' : 'empty';

  return (
    <>
      {hasDocuments && (
        <View className="px-5 pb-3.5">
          <SearchField
            label={t('club.documents.search')}
            value={searchQuery}
            onChangeText={setSearchQuery}
          />
        </View>
      )}
      <VirtualList
        data={searchDocuments(documents.data, searchQuery)}
        keyExtractor={clubDocument => clubDocument.id}
        // The key keeps a recycled row from showing another document's progress.
        renderItem={({item}) => (
          <DocumentCard key={item.id} clubDocument={item} />
        )}
        onRefresh={documents.refetch}
        ListHeaderComponent={
          <RestrictionNotice className="pb-3.5" area="documents" />
        }
        ListEmptyComponent={
          <EmptyState
            icon={hasDocuments ? 'search' : 'folder'}
            title={t(`club.documents.${emptyKey}.title`)}
            message={t(`club.documents.${emptyKey}.message`)}
            action={{
              label: t(`club.documents.${emptyKey}.action`),
              variant: 'secondary',
              onPress: hasDocuments
                ? () => setSearchQuery('')
                : documents.refetch,
            }}
          />
        }
      />
    </>
  );
}
