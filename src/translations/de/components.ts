import type {components as english} from '../en/components';
import type {Translation} from '../types';

export const components: Translation<typeof english> = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  chooseDate: 'Datum wählen',
  clearSearch: 'Suche löschen',
  close: 'Schließen',
  errorMessage: 'Prüfe deine Verbindung und versuch es noch einmal.',
  errorTitle: 'Das ließ sich nicht laden',
  hidePassword: 'Passwort verbergen',
  loading: 'Wird geladen',
  retry: 'Neu laden',
  showPassword: 'Passwort anzeigen',
};
