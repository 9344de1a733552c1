import type {ClubDocument} from '../../services/documents';

/** `other` opens in another app. */
export type DocumentKind = 'pdf' | 'image' | 'html' | 'other';

const KINDS_BY_MIME: Partial<Record<string, DocumentKind>> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'image',
  'image/png': 'image',
  'text/html': 'html',
};

export function getDocumentKind(mime: string): DocumentKind {
  return KINDS_BY_MIME[mime] ?? 'other';
}

/** "Grün" gives "grun" and "gruen". */
function listSpellings(text: string): string[] {
  const decomposed = text.toLowerCase().replace(/ß/g, 'ss').normalize('NFD');
  return [decomposed, decomposed.replace(/\u0308/g, 'e')].map(spelling =>
    spelling.replace(/[\u0300-\u036f]/g, ''),
  );
}

/** Keeps the documents whose title has every word of `query`, ignoring case and accents. */
export function searchDocuments(
  documents: ClubDocument[],
  query: string,
): ClubDocument[] {
  const words = query.split(/\s+/).map(listSpellings);
  return documents.filter(({title}) => {
    const searchText = listSpellings(title).join(' ');
    return words.every(spellings =>
      spellings.some(spelling => searchText.includes(spelling)),
    );
  });
}
