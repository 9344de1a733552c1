import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';

import {splitLinks, splitParagraphs} from '../formatters/articleText';
import {Text} from './Text';
import {showToast} from './Toast';

function InlineLink({text, url}: {text: string; url: string}) {
  const {t} = useTranslation();

  const openLink = () =>
    Linking.openURL(url).catch(() =>
      showToast({title: t('news.linkFailed'), tone: 'error'}),
    );

  return (
    <Text
      role="link"
      variant="article"
      weight="medium"
      tone="info"
      className="underline"
      onPress={openLink}>
      {text}
    </Text>
  );
}

/** Plain text from the board, with paragraphs and tappable links. */
export function ArticleText({text}: {text: string}) {
  return (
    <View className="gap-4">
      {splitParagraphs(text).map((paragraph, paragraphIndex) => (
        <Text key={paragraphIndex} variant="article">
          {splitLinks(paragraph).map((segment, index) =>
            segment.url === null ? (
              segment.text
            ) : (
              <InlineLink key={index} text={segment.text} url={segment.url} />
            ),
          )}
        </Text>
      ))}
    </View>
  );
}
