import {useTranslation} from 'react-i18next';

const en = {
  title: 'Payment',
  testMode: 'Test mode',
  card: 'Card',
  sepa_debit: 'SEPA debit',
  pay: (amount: string) => `Pay ${amount}`,
  footnote: 'No real money moves in test mode.',
  declined: 'Your card was declined. Choose another, or close this sheet.',
  unavailable:
    'The payment couldn’t be confirmed. Try again, or close this sheet.',
  scenarios: {
    succeeds: 'Succeeds',
    declined: 'Is declined',
    insufficientFunds: 'Has no funds',
    pending: 'Stays pending',
    reversed: 'Is reversed later',
  },
};

const de: typeof en = {
  title: 'Zahlung',
  testMode: 'Testmodus',
  card: 'Karte',
  sepa_debit: 'Lastschrift',
  pay: amount => `${amount} bezahlen`,
  footnote: 'Im Testmodus fließt kein echtes Geld.',
  declined:
    'Deine Karte wurde abgelehnt. Wähle eine andere oder schließe das Fenster.',
  unavailable:
    'Die Zahlung ließ sich nicht bestätigen. Versuch es noch einmal oder schließe das Fenster.',
  scenarios: {
    succeeds: 'Erfolgreich',
    declined: 'Wird abgelehnt',
    insufficientFunds: 'Nicht gedeckt',
    pending: 'Bleibt in Bearbeitung',
    reversed: 'Wird zurückgebucht',
  },
};

/** Kept out of src/translations, so that the release holds no test wording. */
export function useSheetText(): typeof en {
  const {i18n} = useTranslation();
  return i18n.language === 'de' ? de : en;
}
