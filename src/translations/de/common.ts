import type {common as english} from '../en/common';
import type {Translation} from '../types';

export const common: Translation<typeof english> = {
  tabs: {
    home: 'Start',
    bookings: 'Buchen',
    news: 'News',
    newsWithUnread: 'News, {{count}} ungelesen',
    club: 'Verein',
    profile: 'Profil',
  },
  connection: {
    offline: 'Offline',
    unreachable: 'Keine Verbindung',
    retryFailed: 'Immer noch keine Verbindung',
    updated: 'Stand\u00a0{{time}}',
  },
  recovery: {
    title: 'Da ist etwas schiefgelaufen',
    message:
      'Deine Buchungen und Zahlungen sind sicher. Lade die App neu, um weiterzumachen.',
    reload: 'App neu laden',
  },
  validation: {
    firstNameRequired: 'Gib einen Vornamen ein.',
    lastNameRequired: 'Gib einen Nachnamen ein.',
    tooLong: 'Verwende höchstens {{count}} Zeichen.',
    emailRequired: 'Gib deine E-Mail-Adresse ein.',
    emailInvalid: 'Gib eine Adresse wie name@example.org ein.',
    passwordRequired: 'Gib dein Passwort ein.',
    passwordTooShort: 'Verwende mindestens {{count}} Zeichen.',
    dateOfBirthRequired: 'Wähle ein Geburtsdatum.',
    dateOfBirthInFuture: 'Das Geburtsdatum darf nicht in der Zukunft liegen.',
  },
  errors: {
    network:
      'Pennant ist gerade nicht erreichbar. Prüfe deine Verbindung und versuch es noch einmal.',
    unknown:
      'Da ist etwas schiefgelaufen. Bitte versuch es gleich noch einmal.',
  },
  apiErrors: {
    club_not_found: 'Diesen Verein gibt es bei Pennant nicht mehr.',
    membership_not_active: 'Dafür brauchst du eine aktive Mitgliedschaft.',
    membership_required: 'Das ist den Mitgliedern des Vereins vorbehalten.',
    service_unavailable:
      'Pennant ist kurz nicht erreichbar. Bitte versuch es gleich noch einmal.',
    validation_failed:
      'Einige Angaben wurden nicht angenommen. Bitte prüfe sie.',
    not_found: 'Das ist nicht mehr verfügbar.',
    rate_limited:
      'Zu viele Versuche. Bitte warte ein paar Minuten und versuch es dann noch einmal.',
  },
};
