import type {club as english} from '../en/club';
import type {Translation} from '../types';

export const club: Translation<typeof english> = {
  title: 'Verein',
  kinds: {event: 'Veranstaltung', appointment: 'Termin'},
  unavailable: {title: 'Nicht mehr verfügbar', goBack: 'Zurück'},
  restriction: {
    pending: 'Dein Antrag liegt beim Vorstand',
    suspended: 'Deine Mitgliedschaft ruht',
    news: 'News der Abteilungen gibt es mit aktiver Mitgliedschaft.',
    events: 'Du siehst nur Veranstaltungen, für die ihr angemeldet seid.',
    documents: 'Du siehst nur die öffentlichen Dokumente des Vereins.',
  },
  needsMembership: {
    news: 'Die News des Vereins sind Mitgliedern vorbehalten.',
    club: 'Für Veranstaltungen und den Kalender brauchst du eine aktive Mitgliedschaft.',
  },
  events: {
    title: 'Events',
    about: 'Details',
    startWithLastDate: '{{start}}, bis {{date}}',
    remaining_one: '1 Platz frei',
    remaining_other: '{{count}} Plätze frei',
    unlimited_zero: 'Platz für alle',
    unlimited_one: '1 dabei · ohne Limit',
    unlimited_other: '{{count}} dabei · ohne Limit',
    occupancy: '{{count}} von {{capacity}} Plätzen belegt',
    remaining_zero: 'Ausgebucht',
    closed: 'Die Anmeldefrist ist vorbei',
    registered: {
      self: 'Du bist dabei',
      family_one: '{{name}} ist dabei',
      family_other: '{{count}} von euch dabei',
    },
    waitlisted: {
      self: 'Auf der Warteliste',
      family_one: '{{name}} wartet',
      family_other: '{{count}} von euch warten',
    },
    empty: {
      title: 'Noch nichts geplant',
      message: 'Trainingszeiten und andere Termine findest du im Kalender.',
      openCalendar: 'Zum Kalender',
    },
    unavailable:
      'Der Termin wurde abgesagt oder ist für eine andere Abteilung bestimmt.',
  },
  registration: {
    title: 'Wer ist dabei?',
    self: 'Du',
    registered: 'Dabei',
    waitlisted: 'Warteliste, Platz {{position}}',
    waitlistCount_zero: 'Noch wartet niemand',
    waitlistCount_one: '1 Person wartet',
    waitlistCount_other: '{{count}} Personen warten',
    waitlistHint:
      'Wird ein Platz frei, rückt die erste Person nach. Bist du dran, erfährst du es per Mitteilung und E-Mail.',
    keep: 'Platz behalten',
    register: {action: 'Anmelden', done: 'Angemeldet'},
    joinWaitlist: {action: 'Warteliste', done: 'Auf der Warteliste'},
    unregister: {
      action: 'Absagen',
      title: 'Teilnahme absagen?',
      message:
        '{{name}} gibt den Platz bei „{{title}}“ auf, und jemand anderes kann ihn bekommen.',
      confirm: 'Teilnahme absagen',
      done: 'Teilnahme abgesagt',
    },
    leaveWaitlist: {
      action: 'Austragen',
      title: 'Warteliste verlassen?',
      message:
        '{{name}} gibt den Platz auf der Warteliste für „{{title}}“ auf. Ein neuer Eintrag landet ganz hinten.',
      confirm: 'Warteliste verlassen',
      done: 'Von der Warteliste genommen',
    },
  },
  calendar: {
    title: 'Kalender',
    previousMonth: 'Vorheriger Monat',
    goToToday: 'Heute',
    nextMonth: 'Nächster Monat',
    eventCount_one: '1 Vereinstermin',
    eventCount_other: '{{count}} Vereinstermine',
    bookingCount_one: '1 Buchung',
    bookingCount_other: '{{count}} Buchungen',
    legend: {event: 'Termine', booking: 'Deine Buchungen'},
    from: 'Ab {{time}}',
    until: 'Bis {{time}}',
    allDay: 'Ganztägig',
    empty: {
      title: 'Nichts geplant',
      message: 'Tippe auf einen markierten Tag.',
    },
    loadFailed:
      'Dieser Monat konnte nicht geladen werden. Prüfe deine Verbindung.',
  },
  documents: {
    title: 'Dokumente',
    search: 'Dokument suchen',
    downloading: 'Wird geladen',
    stored: 'Offline verfügbar',
    notStored: 'Nur mit Verbindung',
    share: 'Teilen',
    page: 'Seite {{pageNumber}} von {{pageCount}}',
    empty: {
      title: 'Noch keine Dokumente',
      message: 'Hier erscheinen Satzung, Ordnungen und Formulare des Vereins.',
      action: 'Aktualisieren',
    },
    noMatch: {
      title: 'Nichts gefunden',
      message: 'Versuch es mit einem anderen Wort aus dem Titel.',
      action: 'Alle anzeigen',
    },
    unsupported: {
      title: 'Keine Vorschau',
      message:
        'Diese Datei lässt sich hier nicht anzeigen. Vielleicht kann eine andere App sie öffnen.',
      action: 'In anderer App öffnen',
    },
    noApp: 'Keine App auf diesem Gerät kann diesen Dateityp öffnen.',
    unavailable:
      'Dieses Dokument wurde entfernt, oder du hast keinen Zugriff mehr.',
  },
  apiErrors: {
    event_full: 'Ausgebucht. Du kannst dich auf die Warteliste setzen.',
    event_not_found: 'Diese Veranstaltung ist nicht mehr verfügbar.',
    registration_closed:
      'Die Veranstaltung hat begonnen, die Anmeldefrist ist vorbei.',
  },
};
