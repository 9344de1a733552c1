import type {news as english} from '../en/news';
import type {Translation} from '../types';

export const news: Translation<typeof english> = {
  title: 'News',
  sectionFilter: 'Nach Abteilung filtern',
  allPosts: 'Alle',
  clubWide: 'Verein',
  unread: 'Neu',
  markAllRead: 'Als gelesen markieren',
  allRead: 'Du bist auf dem neuesten Stand',
  empty: {
    title: 'Noch keine News',
    message: 'Sobald dein Verein etwas veröffentlicht, findest du es hier.',
    refresh: 'Aktualisieren',
    showAll: 'Alle News anzeigen',
  },
  unavailable:
    'Diese Meldung wurde entfernt oder ist für eine andere Abteilung bestimmt.',
};
