import {useTranslation} from 'react-i18next';

import {BackHeader} from '../../components/Header';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {QueryFallback} from '../../components/QueryFallback';
import {Screen} from '../../components/Screen';
import {
  isUnavailableError,
  UnavailableState,
} from '../../components/UnavailableState';
import {
  useDocumentFile,
  useDocumentsQuery,
} from '../../hooks/documents/useDocuments';
import {useShareFile} from '../../hooks/files/useShareFile';
import type {RootScreenProps} from '../../navigation/types';
import type {ClubDocument} from '../../services/documents';
import {FileViewer} from './components/FileViewer';

function DocumentViewer({clubDocument}: {clubDocument: ClubDocument}) {
  const {t} = useTranslation();
  const shareFile = useShareFile();
  const fileQuery = useDocumentFile(clubDocument);
  const file = fileQuery.data;

  return (
    <Screen
      header={
        <BackHeader
          title={clubDocument.title}
          action={
            file && (
              <IconButton
                icon="share"
                label={t('club.documents.share')}
                onPress={() => shareFile(file)}
              />
            )
          }
        />
      }>
      {file ? (
        <FileViewer key={file.uri} file={file} title={clubDocument.title} />
      ) : (
        <QueryFallback
          query={fileQuery}
          skeleton={
            <ProgressBar
              progress={fileQuery.progress}
              label={t('club.documents.downloading')}
            />
          }
        />
      )}
    </Screen>
  );
}

export function DocumentViewerScreen({
  route,
}: RootScreenProps<'DocumentViewer'>) {
  const {t} = useTranslation();
  const documents = useDocumentsQuery();
  const isRefused = isUnavailableError(documents.error);
  const clubDocument = documents.data?.find(
    ({id}) => id === route.params.documentId,
  );

  if (clubDocument && !isRefused) {
    return <DocumentViewer clubDocument={clubDocument} />;
  }
  return (
    <Screen header={<BackHeader title={t('club.documents.title')} />}>
      {documents.data || isRefused ? (
        <UnavailableState message={t('club.documents.unavailable')} />
      ) : (
        <QueryFallback query={documents} />
      )}
    </Screen>
  );
}
