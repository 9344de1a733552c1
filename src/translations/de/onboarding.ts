import type {onboarding as english} from '../en/onboarding';
import type {Translation} from '../types';

export const onboarding: Translation<typeof english> = {
  continue: 'Weiter',
  later: 'Später',
  clubPicker: {
    title: 'Finde deinen Verein',
    message: 'Plätze, Beiträge und News für die ganze Familie an einem Ort.',
    search: 'Vereinsname oder Ort',
    hint: 'Gib mindestens {{count}} Buchstaben ein.',
    noResults:
      'Kein Verein gefunden. Bitte deinen Vorstand, den Verein auf der Plattform freizuschalten.',
  },
  features: {
    bookings: {
      title: 'Schnell gebucht',
      message: 'Sieh auf einen Blick, welche Plätze frei sind.',
    },
    fees: {
      title: 'Beiträge bezahlen',
      message: 'Per Karte oder Lastschrift.',
    },
    news: {
      title: 'Nichts verpassen',
      message: 'News und Termine aus deinen Abteilungen.',
    },
  },
  fields: {
    firstName: 'Vorname',
    lastName: 'Nachname',
    dateOfBirth: 'Geburtsdatum',
    email: 'E-Mail',
    password: 'Passwort',
    passwordHint: 'Mindestens {{count}} Zeichen',
  },
  signIn: {
    signIn: 'Anmelden',
    register: 'Registrieren',
    createAccount: 'Konto erstellen',
    sendCode: 'Code per E-Mail senden',
    forgotPassword: 'Passwort vergessen?',
  },
  legal: {privacyPolicy: 'Datenschutz', imprint: 'Impressum'},
  code: {
    title: 'Du hast Post',
    signIn:
      'Wir haben einen Code an {{email}} geschickt. Gib ihn ein, um dich anzumelden.',
    resetPassword:
      'Wir haben einen Code an {{email}} geschickt. Gib ihn ein und wähle dann ein neues Passwort.',
    label: 'Sechsstelliger Code',
    hint: '10 Minuten gültig. Nichts angekommen? Schau im Spam-Ordner nach.',
    incomplete: 'Gib alle sechs Ziffern ein.',
    resend: 'Neuen Code senden',
    resent: 'Ein neuer Code ist unterwegs',
  },
  completeProfile: {
    title: 'Schön, dass du da bist',
    message:
      'Deine E-Mail-Adresse ist bestätigt. Für dein Konto fehlen nur noch Name und Geburtsdatum.',
  },
  newPassword: {
    signedIn: 'Angemeldet',
    title: 'Wähle ein neues Passwort',
    message: 'Beim Speichern wirst du auf deinen anderen Geräten abgemeldet.',
    label: 'Neues Passwort',
    save: 'Passwort speichern',
    saved: 'Passwort gespeichert',
  },
  confirmEmail: {
    title: 'E-Mail bestätigen',
    message:
      'Wir haben einen Code an {{email}} geschickt. Der Vorstand braucht eine bestätigte Adresse, um dich und deine Familie aufzunehmen.',
    confirmed: 'E-Mail-Adresse bestätigt',
  },
  application: {
    title: 'Mitglied werden',
    message:
      'Wähle deine Abteilungen und einen Tarif. Der Vorstand prüft deinen Antrag und meldet sich per E-Mail.',
    plan: 'Tarif',
    sections: 'Abteilungen',
    familyPrice: '{{price}} · für die ganze Familie',
    planRequired: 'Wähle einen Tarif.',
    send: 'Antrag senden',
    sent: 'Antrag gesendet',
    noChargeYet: 'Du zahlst erst, wenn der Vorstand dich aufgenommen hat.',
    noPlans:
      'Dieser Verein nimmt in der App noch keine Anträge an. Den Vorstand erreichst du unter {{email}}.',
    invitation: 'Ich habe einen Einladungscode',
    invitationHint: 'Verwalte deine Mitgliedschaft ab jetzt selbst',
  },
  planPrice: {
    free: 'Beitragsfrei',
    monthly: '{{amount}} im Monat',
    quarterly: '{{amount}} im Quartal',
    yearly: '{{amount}} im Jahr',
  },
  switchClub: {
    title: 'Verein wechseln',
    ownClubs: 'Deine Vereine',
    current: '{{city}} · Ausgewählt',
    hint: 'Über die Suche kannst du einem weiteren Verein beitreten. Du bleibst angemeldet.',
  },
  clubDeactivated: {
    title: 'Dieser Verein ist nicht aktiv',
    message:
      '{{club}} nutzt Pennant zurzeit nicht. Buchungen, Beiträge und News sind deshalb nicht verfügbar.',
  },
  account: {signOut: 'Abmelden', deleteAccount: 'Konto löschen'},
  apiErrors: {
    invalid_credentials: 'E-Mail oder Passwort ist falsch.',
    invalid_code:
      'Dieser Code stimmt nicht. Schau in die neueste E-Mail und versuch es noch einmal.',
    code_expired: 'Dieser Code gilt nicht mehr. Lass dir einen neuen schicken.',
    mail_unavailable:
      'Wir konnten die E-Mail nicht senden. Bitte versuch es gleich noch einmal.',
    invalid_token:
      'Das hat zu lange gedauert. Bitte geh zurück und fang noch einmal an.',
    email_not_verified: 'Bestätige zuerst deine E-Mail-Adresse.',
    email_taken:
      'Für diese Adresse gibt es schon ein Konto. Melde dich damit an.',
    club_inactive: 'Dieser Verein nutzt Pennant zurzeit nicht.',
  },
};
