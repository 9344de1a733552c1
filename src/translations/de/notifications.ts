import type {notifications as english} from '../en/notifications';
import type {Translation} from '../types';

export const notifications: Translation<typeof english> = {
  title: 'Mitteilungen',
  prefsLabel: 'Informiere mich über',
  prefsHint:
    'Die Einstellungen gelten auf diesem Gerät für alle deine Vereine.',
  prefs: {
    bookings: {
      title: 'Buchungen',
      subtitle: 'Bestätigung, Storno und Erinnerung',
    },
    events: {
      title: 'Termine',
      subtitle: 'Neues, Änderungen und Warteliste',
    },
    news: {
      title: 'News',
      subtitle: 'Aus Verein und Abteilungen',
    },
  },
  systemSettings: 'Töne und Sperrbildschirm',
  openSettings: 'Einstellungen öffnen',
  request: {
    title: 'Nichts mehr verpassen',
    message:
      'Erlaube Mitteilungen, damit dich Erinnerungen und News auch bei geschlossener App erreichen.',
    action: 'Mitteilungen erlauben',
  },
  denied: {
    title: 'Mitteilungen sind aus',
    message:
      'Du siehst sie nur, solange Pennant geöffnet ist. Erlaube sie in den Einstellungen, damit wir dich rechtzeitig erinnern können.',
  },
  exactAlarms: {
    title: 'Erinnerungen können sich verspäten',
    message: 'Erlaube „Wecker und Erinnerungen“, damit sie pünktlich ankommen.',
  },
  reminder: {
    title: 'Sollen wir dich erinnern?',
    message:
      'Wir melden uns zwei Stunden vor einer Buchung und wenn sie ausfällt.',
    action: 'Erinnerungen einschalten',
  },
  banner: {
    label: 'Mitteilung',
    dismiss: 'Mitteilung schließen',
    openSettings: 'Mitteilungen in den Einstellungen erlauben',
  },
};
