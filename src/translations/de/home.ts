import type {home as english} from '../en/home';
import type {Translation} from '../types';

export const home: Translation<typeof english> = {
  greetings: {
    morning: 'Guten Morgen, {{name}}',
    afternoon: 'Hallo, {{name}}',
    evening: 'Guten Abend, {{name}}',
  },
  showCard: 'Mitgliedsausweis anzeigen',
  nextBooking: {
    title: 'Nächste Buchung',
    now: 'Jetzt',
    inDays: 'In {{count}} Tagen',
  },
  steps: {
    active: {
      title: 'Lust auf ein Spiel?',
      message: 'Du hast nichts gebucht.',
      action: 'Platz buchen',
    },
    unverified: {
      title: 'Nur noch ein Schritt',
      message:
        'Sobald du deine E-Mail-Adresse bestätigt hast, kann der Vorstand deinen Antrag annehmen.',
      action: 'E-Mail bestätigen',
    },
    pending: {
      title: 'Willkommen!',
      message:
        'Der Vorstand prüft deinen Antrag. Danach kannst du Plätze buchen und dich zu Veranstaltungen anmelden.',
      action: 'Antrag ansehen',
    },
    suspended: {
      title: 'Deine Mitgliedschaft ruht',
      message:
        'Buchen, Bezahlen und Anmelden sind gerade nicht möglich. Der Vorstand hilft dir weiter: {{email}}',
      action: 'Mitgliedschaft ansehen',
    },
    ended: {
      title: 'Deine Mitgliedschaft ist beendet',
      message:
        'Ausweis und Belege bleiben hier, und du bist jederzeit wieder willkommen.',
      action: 'Neuen Antrag stellen',
    },
  },
  application: {
    title: 'Dein Weg in den Verein',
    sent: 'Antrag eingegangen',
    addressConfirmed: 'E-Mail bestätigt',
    decision: 'Der Vorstand entscheidet',
    decisionHint: 'Die Antwort kommt per E-Mail.',
  },
  dues: {
    title: '{{amount}} offen',
    count_one: '1 Beitrag',
    count_other: '{{count}} Beiträge',
    pay: 'Bezahlen',
    view: 'Ansehen',
  },
  news: {
    unread: '{{count}} ungelesen',
    allRead: 'Alles gelesen',
    subtitle: 'Vereinsnews',
  },
  documents: {title: 'Dokumente', subtitle: 'Satzung und Formulare'},
  receipts: {title: 'Belege', subtitle: 'Deine Zahlungen'},
  switchClub: {title: 'Andere Vereine', subtitle: 'Suchen oder wechseln'},
  nextEvent: {
    title: 'Demnächst',
    seeAll: 'Alle ansehen',
    emptyTitle: 'Noch nichts geplant',
    emptyMessage: 'Neue Veranstaltungen erscheinen hier.',
  },
};
