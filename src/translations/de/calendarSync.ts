import type {calendarSync as english} from '../en/calendarSync';
import type {Translation} from '../types';

export const calendarSync: Translation<typeof english> = {
  title: 'Kalender-Abo',
  headline: 'Dein Verein in deinem Kalender',
  explanation:
    'Die Buchungen und Anmeldungen deiner Familie erscheinen automatisch und bleiben aktuell.',
  subscribe: 'Kalender abonnieren',
  share: 'Link teilen',
  hints: {
    ios: 'Öffnet den Apple-Kalender. Für Google Kalender oder Outlook kopierst du den Link und abonnierst ihn dort. Änderungen können einige Stunden brauchen.',
    android:
      'Öffnet deine Kalender-App oder die Website von Google Kalender. Du kannst den Link auch kopieren und am Computer abonnieren. Änderungen können einige Stunden brauchen.',
  },
  linkLabel: 'Dein privater Link',
  linkWarning: 'Wer diesen Link hat, sieht die Termine deiner Familie.',
  renew: {
    label: 'Neuen Link erstellen',
    title: 'Link ersetzen?',
    message:
      'Der alte Link wird ungültig. Kalender, die ihn nutzen, werden erst wieder aktualisiert, wenn du den neuen abonnierst.',
    confirm: 'Link ersetzen',
    success: 'Dein neuer Link ist bereit',
  },
  revoke: {
    label: 'Kalender-Abo beenden',
    title: 'Kalender-Abo beenden?',
    message:
      'Dein Link wird ungültig, und Kalender, die ihn nutzen, werden nicht mehr aktualisiert. Deine Buchungen bleiben bestehen.',
    confirm: 'Abo beenden',
    success: 'Kalender-Abo beendet',
  },
};
