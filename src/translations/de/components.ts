import type {components as english} from '../en/components';
import type {Translation} from '../types';

export const components: Translation<typeof english> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  chooseDate: 'Datum wählen',
  clearSearch: 'Suche löschen',
  close: 'Schließen',
  errorMessage: 'Prüfe deine Verbindung und versuch es noch einmal.',
  errorTitle: 'Laden fehlgeschlagen',
  hidePassword: 'Passwort verbergen',
  linkFailed: 'Keine App auf diesem Gerät kann den Link öffnen.',
  loading: 'Wird geladen',
  retry: 'Neu laden',
  showPassword: 'Passwort anzeigen',
  restriction: {
    pending: {
      title: 'Fast geschafft',
      message: 'Der Vorstand prüft deinen Antrag und meldet sich.',
      action: 'Vereinsnews lesen',
    },
    suspended: {
      title: 'Mitgliedschaft ruht',
      message: 'Bei Fragen schreib an {{email}}.',
      action: 'Mitgliedschaft ansehen',
    },
    ended: {
      title: 'Mitgliedschaft beendet',
      message: 'Du kannst jederzeit einen neuen Antrag stellen.',
      action: 'Neuen Antrag stellen',
    },
  },
};
