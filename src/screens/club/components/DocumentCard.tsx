import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {IconCircle} from '../../../components/IconCircle';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {formatFileSize} from '../../../formatters/fileSize';
import {LocaleContext, useFormatters} from '../../../formatters/useFormatters';
import {useErrorMessage} from '../../../hooks/app/useErrorMessage';
import {useIsOffline} from '../../../hooks/connection/useIsOffline';
import {useDocumentDownload} from '../../../hooks/documents/useDocuments';
import {useOpenWithSystem} from '../../../hooks/files/useOpenWithSystem';
import type {ClubDocument} from '../../../services/documents';
import {getDocumentKind} from '../documentFiles';

const kindIcons = {
  pdf: {icon: 'document', tone: 'info'},
  image: {icon: 'image', tone: 'accent'},
  html: {icon: 'globe', tone: 'warning'},
  other: {icon: 'externalLink', tone: 'neutral'},
} as const;

function DownloadStatus({
  isDownloading,
  isStored,
  progress,
}: ReturnType<typeof useDocumentDownload>) {
  const {t} = useTranslation();
  const isOffline = useIsOffline();

  if (isDownloading) {
    return (
      <View className="h-4 justify-center">
        <ProgressBar
          progress={progress}
          label={t('club.documents.downloading')}
        />
      </View>
    );
  }
  if (!isStored && !isOffline) {
    return null;
  }
  return (
    <Text
      variant="caption"
      weight="medium"
      tone={isStored ? 'success' : 'warning'}>
      {t(isStored ? 'club.documents.stored' : 'club.documents.notStored')}
    </Text>
  );
}

export function DocumentCard({clubDocument}: {clubDocument: ClubDocument}) {
  const navigation = useNavigation();
  const locale = useContext(LocaleContext);
  const {formatDate} = useFormatters();
  const getErrorMessage = useErrorMessage();
  const openWithSystem = useOpenWithSystem();
  const download = useDocumentDownload(clubDocument);
  const kind = getDocumentKind(clubDocument.mime);
  const details = [
    clubDocument.file_name.split('.').at(-1)?.toUpperCase(),
    formatFileSize(clubDocument.size_bytes, locale),
    formatDate(clubDocument.updated_at),
  ].join(' · ');

  async function openDocument(): Promise<void> {
    const {data: file, error} = await download.startDownload();
    if (file === undefined || error !== null) {
      showToast({title: getErrorMessage(error), tone: 'error'});
      return;
    }
    // The member may have moved on during a long download.
    if (!navigation.isFocused()) {
      return;
    }
    if (kind === 'other') {
      await openWithSystem(file);
    } else {
      navigation.navigate('DocumentViewer', {documentId: clubDocument.id});
    }
  }

  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => !download.isDownloading && openDocument()}>
      <IconCircle {...kindIcons[kind]} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading">{clubDocument.title}</Text>
        <Text variant="caption" tone="secondary">
          {details}
        </Text>
        <DownloadStatus {...download} />
      </View>
      {download.isStored ? (
        <Icon name="checkCircle" variant="Bold" tone="success" />
      ) : (
        <Icon name="download" tone="secondary" />
      )}
    </Card>
  );
}
