export interface TextSegment {
  text: string;
  /** Null for plain text. */
  url: string | null;
}

const LINK_PATTERN =
  /((?:https?:\/\/|\bwww\.)[^\s<>"“”„]+|[\w.+-]{1,64}@[\wäöüß-]+(?:\.[\wäöüß-]+)+)/i;
const TRAILING_PUNCTUATION = /[.,;:!?'’…]+$/;

export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim())
    .filter(paragraph => paragraph !== '');
}

/** Removes the punctuation that belongs to the surrounding sentence. */
function trimLink(match: string): string {
  const link = match.replace(TRAILING_PUNCTUATION, '');
  const hasUnbalancedBracket =
    link.endsWith(')') && link.split(')').length > link.split('(').length;
  return hasUnbalancedBracket ? trimLink(link.slice(0, -1)) : link;
}

function buildUrl(link: string): string {
  if (/^https?:/i.test(link)) {
    return link;
  }
  return /^www\./i.test(link) ? `https://${link}` : `mailto:${link}`;
}

/** Splits `paragraph` at its web and e-mail addresses. No other scheme becomes a link. */
export function splitLinks(paragraph: string): TextSegment[] {
  return paragraph
    .split(LINK_PATTERN)
    .flatMap((part, index): TextSegment[] => {
      // String.split puts each captured match at an odd index.
      if (index % 2 === 0) {
        return [{text: part, url: null}];
      }
      const link = trimLink(part);
      return [
        {text: link, url: buildUrl(link)},
        {text: part.slice(link.length), url: null},
      ];
    })
    .filter(segment => segment.text !== '');
}
