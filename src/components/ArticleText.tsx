import {View} from 'react-native';

import {splitLinks, splitParagraphs} from '../formatters/articleText';
import {Text} from './Text';
import {useOpenLink} from './useOpenLink';

function InlineLink({text, url}: {text: string; url: string}) {
  const openLink = useOpenLink();

  return (
    <Text
      role="link"
      variant="article"
      weight="medium"
      tone="info"
      className="underline"
      onPress={() => openLink(url)}>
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
