import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useAdapters} from '../../../adapters/AdaptersContext';
import type {StoredFile} from '../../../adapters/FileStore';
import {EmptyState} from '../../../components/EmptyState';
import {QueryFallback} from '../../../components/QueryFallback';
import {ScrollContainer} from '../../../components/ScrollContainer';
import {Text} from '../../../components/Text';
import {useBottomInset} from '../../../components/useBottomInset';
import {useFileText} from '../../../hooks/documents/useDocuments';
import {useOpenWithSystem} from '../../../hooks/files/useOpenWithSystem';
import {ThemeScope} from '../../../theme/ThemeProvider';
import {getDocumentKind} from '../documentFiles';
import {ZoomableImage} from './ZoomableImage';

interface FileViewerProps {
  file: StoredFile;
  title: string;
}

function UnsupportedFile({file}: {file: StoredFile}) {
  const {t} = useTranslation();
  const openWithSystem = useOpenWithSystem();

  return (
    <ScrollContainer>
      <EmptyState
        icon="externalLink"
        tone="info"
        title={t('club.documents.unsupported.title')}
        message={t('club.documents.unsupported.message')}
        action={{
          label: t('club.documents.unsupported.action'),
          onPress: () => openWithSystem(file),
        }}
      />
    </ScrollContainer>
  );
}

/** Keeps the light theme, because PDF pages stay white in dark mode. */
function PageIndicator({label}: {label: string}) {
  const bottom = useBottomInset();

  return (
    <View className="pointer-events-none absolute self-center" style={{bottom}}>
      <ThemeScope colorScheme="light">
        <View className="rounded-full bg-inverse px-3.5 py-2">
          <Text variant="caption" weight="medium" tone="onInverse">
            {label}
          </Text>
        </View>
      </ThemeScope>
    </View>
  );
}

function PdfFile({file, title}: FileViewerProps) {
  const {t} = useTranslation();
  const {PdfViewer} = useAdapters();
  const [pageNumber, setPageNumber] = useState(1);
  const [pageCount, setPageCount] = useState(1);
  const [isUnreadable, setIsUnreadable] = useState(false);

  if (isUnreadable) {
    return <UnsupportedFile file={file} />;
  }
  return (
    <View className="flex-1">
      <PdfViewer
        uri={file.uri}
        accessibilityLabel={title}
        onPageChange={(currentPageNumber, totalPageCount) => {
          setPageNumber(currentPageNumber);
          setPageCount(totalPageCount);
        }}
        onError={() => setIsUnreadable(true)}
      />
      {pageCount > 1 && (
        <PageIndicator
          label={t('club.documents.page', {pageNumber, pageCount})}
        />
      )}
    </View>
  );
}

function HtmlFile({file, title}: FileViewerProps) {
  const {WebViewer} = useAdapters();
  const textQuery = useFileText(file);

  if (textQuery.data === undefined) {
    return <QueryFallback query={textQuery} skeleton={null} />;
  }
  return (
    <View className="flex-1 overflow-hidden rounded-t-3xl">
      <WebViewer html={textQuery.data} accessibilityLabel={title} />
    </View>
  );
}

export function FileViewer({file, title}: FileViewerProps) {
  switch (getDocumentKind(file.mimeType)) {
    case 'pdf':
      return <PdfFile file={file} title={title} />;
    case 'html':
      return <HtmlFile file={file} title={title} />;
    case 'image':
      return <ZoomableImage uri={file.uri} label={title} />;
    case 'other':
      return <UnsupportedFile file={file} />;
  }
}
