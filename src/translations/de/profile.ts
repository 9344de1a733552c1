import type {profile as english} from '../en/profile';
import type {Translation} from '../types';

export const profile: Translation<typeof english> = {
  duesToPay: '{{count}} offen',
  save: 'Speichern',
  saved: 'Änderungen gespeichert',
  unsaved: {
    title: 'Änderungen verwerfen?',
    message: 'Deine Eingaben sind noch nicht gespeichert.',
    discard: 'Verwerfen',
    keepEditing: 'Weiter bearbeiten',
  },
  status: {
    pending: 'Beantragt',
    active: 'Aktiv',
    suspended: 'Ruhend',
    ended: 'Beendet',
  },
  statusNotice: {
    own: {
      pending:
        'Dein Antrag liegt beim Vorstand. Sobald du aufgenommen bist, kannst du buchen und dich zu Veranstaltungen anmelden.',
      suspended:
        'Deine Mitgliedschaft ruht. Buchen, Anmelden und Bezahlen sind so lange nicht möglich. Bei Fragen schreib an {{email}}.',
    },
    dependant: {
      pending:
        'Der Antrag liegt beim Vorstand. Du kannst schon jetzt für {{name}} buchen.',
      suspended:
        'Diese Mitgliedschaft ruht, deshalb kannst du für {{name}} nicht buchen. Bei Fragen schreib an {{email}}.',
    },
    declined:
      'Der Vorstand hat deinen Antrag abgelehnt. Bei Fragen schreib an {{email}}.',
    ended:
      'Deine Mitgliedschaft ist beendet. Deine Belege bleiben verfügbar, und du bist jederzeit wieder willkommen.',
  },
  confirmEmail: {
    message:
      'Bestätige {{email}}, damit der Vorstand dich und deine Familie aufnehmen kann.',
    action: 'E-Mail bestätigen',
  },
  card: {
    title: 'Mitgliedsausweis',
    open: 'Mitgliedsausweis, {{status}}',
    number: 'Nummer',
    plan: 'Tarif',
    validUntil: 'Gültig bis',
    endedOn: 'Beendet am',
    code: 'QR-Code der Mitgliedsnummer {{number}}',
    noNumber: 'Nummer und QR-Code gibt es mit der Aufnahme durch den Vorstand.',
    hint: 'Zeig diesen Ausweis im Verein vor. Das geht auch offline.',
  },
  personalData: {
    title: 'Persönliche Daten',
    emailHint:
      'Mit dieser Adresse meldest du dich an. Sie lässt sich nicht ändern.',
    contact: 'Kontakt (freiwillig)',
    phone: 'Telefon',
    street: 'Straße und Hausnummer',
    postcode: 'Postleitzahl',
    town: 'Ort',
    phoneInvalid:
      'Verwende nur Ziffern, Leerzeichen und „+“, insgesamt 6 bis 20 Zeichen.',
    postcodeInvalid: 'Verwende 4 bis 10 Zeichen.',
  },
  password: {
    change: 'Passwort ändern',
    set: 'Passwort festlegen',
    current: 'Aktuelles Passwort',
    forgotten: 'Vergessen? Melde dich ab und tippe auf „Passwort vergessen?“.',
  },
  signOut: {
    title: 'Abmelden?',
    message:
      'Erinnerungen und offline gespeicherte Inhalte werden von diesem Gerät entfernt. Deine Buchungen bleiben bestehen.',
  },
  appearance: {
    title: 'Design und Sprache',
    theme: 'Design',
    systemTheme: 'Automatisch',
    light: 'Hell',
    dark: 'Dunkel',
    language: 'Sprache',
    systemLanguage: 'Gerätesprache',
    languageHint: 'Die Sprache gilt auch für E-Mails und Mitteilungen.',
  },
  membership: {
    title: 'Mitgliedschaft',
    covered: 'In deinem Familientarif enthalten',
    noSection: 'Keine Abteilung',
    contact: 'Vorstand anschreiben',
  },
  change: {
    title: 'Änderung beantragen',
    intro:
      'Stimmt der Vorstand zu, gelten neue Abteilungen sofort. Ein neuer Tarif beginnt mit dem nächsten Beitragszeitraum.',
    coverEnds:
      'Ohne Familientarif wechselt jedes Familienmitglied in den Standardtarif des Vereins und zahlt einen eigenen Beitrag.',
    send: 'Antrag senden',
    sent: 'Antrag an den Vorstand gesendet',
    pending: 'Liegt beim Vorstand',
    withdraw: 'Zurückziehen',
    withdrawn: 'Antrag zurückgezogen',
    scheduled: 'Neuer Tarif ab {{date}}',
  },
  termination: {
    start: 'Mitgliedschaft kündigen',
    title: 'Aus dem Verein austreten?',
    dependantTitle: 'Für {{name}} kündigen?',
    message:
      'Die Mitgliedschaft endet am {{date}}. Spätere Buchungen werden dann storniert und erstattet. Bis dahin kannst du die Kündigung zurücknehmen.',
    family:
      'Am selben Tag enden auch die Mitgliedschaften deiner Familie: {{names}}.',
    confirm: 'Jetzt kündigen',
    keep: 'Nicht kündigen',
    sent: 'Kündigung gesendet',
    given: 'Gekündigt',
    endsOn: 'Die Mitgliedschaft endet am {{date}}.',
    withdraw: 'Zurücknehmen',
    withdrawn: 'Kündigung zurückgenommen',
  },
  family: {
    title: 'Familie',
    size: '{{count}} Personen, ein\u00a0Zugang',
    add: 'Person hinzufügen',
    emptyTitle: 'Platz für die Familie',
    emptyMessage:
      'Füge Kinder, Partnerin oder Partner hinzu. Dann buchst und bezahlst du für alle mit deinem Zugang.',
    needsMembership:
      'Familienmitglieder kannst du mit einer aktiven Mitgliedschaft hinzufügen.',
  },
  relations: {child: 'Kind', partner: 'Partner/in', other: 'Andere'},
  dependant: {
    title: 'Familienmitglied',
    edit: 'Daten bearbeiten',
    summary: '{{relation}} · geb. {{date}}',
    relation: 'Beziehung zu dir',
    coveredHint:
      'Beim Speichern geht ein Aufnahmeantrag für deinen Familientarif an den Vorstand. Buchen kannst du für die Person sofort.',
    ownPlanHint:
      'Beim Speichern geht ein Aufnahmeantrag an den Vorstand, der Tarif und Beitrag festlegt. Buchen kannst du für die Person sofort.',
    added: 'Zur Familie hinzugefügt',
    missingTitle: 'Nicht mehr in deiner Familie',
    missingMessage:
      'Diese Person hat jetzt einen eigenen Zugang, oder ihre Mitgliedschaft ist beendet.',
    backToFamily: 'Zur Familie',
  },
  removal: {
    start: 'Aus Familie entfernen',
    title: '{{name}} entfernen?',
    confirm: 'Jetzt entfernen',
    done: '{{name}} wurde entfernt',
  },
  invitation: {
    title: 'Eigener Zugang',
    intro:
      '{{name}} ist volljährig und kann die Mitgliedschaft selbst übernehmen. Den Code dafür schicken wir per E-Mail.',
    keepsHistory: 'Nummer, Buchungen und Verlauf bleiben erhalten',
    endsAccess: 'Du siehst und verwaltest für {{name}} nichts mehr',
    endsCover:
      'Ab dem nächsten Beitragszeitraum zahlt {{name}} den Standardtarif',
    email: 'E-Mail-Adresse von {{name}}',
    send: 'Einladung senden',
    sent: 'Einladung gesendet',
    sentTo: 'Gesendet an {{email}}',
    validUntil: 'Der Code gilt bis {{date}}.',
    withdraw: 'Zurückziehen',
    withdrawn: 'Einladung zurückgezogen',
  },
  acceptance: {
    title: 'Dein eigener Zugang',
    message:
      'Gib den Code aus deiner Einladung ein. Deine Mitgliedsnummer und deine Buchungen nimmst du mit.',
    code: 'Einladungscode',
    hint: 'Die Einladung muss an {{email}} gegangen sein.',
    accept: 'Einladung annehmen',
    done: 'Die Mitgliedschaft gehört jetzt dir',
  },
  ending: {
    memberships_one: 'Die Mitgliedschaft endet heute',
    memberships_other: '{{count}} Mitgliedschaften enden heute',
    bookings_one: '1 Buchung wird storniert',
    bookings_other: '{{count}} Buchungen werden storniert',
    refunded: '{{amount}} werden erstattet',
    forfeited: '{{amount}} werden nicht erstattet',
    forfeitedReason: 'Die Stornofrist ist abgelaufen.',
    registrations_one: '1 Anmeldung wird storniert',
    registrations_other: '{{count}} Anmeldungen werden storniert',
    dues: {
      kept: '{{amount}} an Beiträgen bleiben offen',
      voided:
        '{{amount}} an offenen Beiträgen werden hier storniert und dem Vorstand gemeldet',
    },
  },
  export: {
    title: 'Daten exportieren',
    preparing: 'Export wird erstellt …',
    failed: 'Der Export hat nicht geklappt',
  },
  deletion: {
    intro:
      'Damit löschst du deinen Zugang und die persönlichen Daten deiner Familie in allen Vereinen. Das lässt sich nicht rückgängig machen.',
    lastAdmin:
      'Nur du hast in diesem Verein Adminrechte. Gib sie zuerst weiter, sonst kann niemand den Verein verwalten.',
    receipts: 'Deine Belege sind nicht mehr abrufbar',
    receiptsHint: 'Der Verein behält bisherige Zahlungen ohne deinen Namen.',
    exportHint: 'Sichere dir vorher eine Kopie',
    start: 'Mein Konto löschen',
    confirmTitle: 'Konto wirklich löschen?',
    confirmMessage:
      'Deine Mitgliedschaften enden und deine Daten werden sofort gelöscht. Niemand kann sie wiederherstellen.',
    confirm: 'Endgültig löschen',
    keep: 'Konto behalten',
    done: 'Dein Konto wurde gelöscht',
  },
  apiErrors: {
    dependant_exists:
      'In deiner Familie gibt es schon jemanden mit diesem Namen und Geburtsdatum.',
    dependant_not_adult: 'Einen eigenen Zugang gibt es ab 18 Jahren.',
    family_plan_mismatch:
      'Ein Familientarif gilt nur, wenn du ihn selbst hast.',
    invalid_invitation:
      'Dieser Code ist falsch, abgelaufen oder ging an eine andere Adresse. Prüfe ihn oder lass dich neu einladen.',
    invitation_to_own_email:
      'Das ist deine eigene Adresse. Gib die der eingeladenen Person ein.',
    membership_exists: 'Du hast in diesem Verein schon eine Mitgliedschaft.',
    membership_not_found:
      'Diese Mitgliedschaft gehört nicht mehr zu deiner Familie.',
    membership_status_conflict:
      'Der Status der Mitgliedschaft hat sich geändert. Das geht deshalb nicht mehr.',
    nothing_to_change:
      'Wähle zuerst einen anderen Tarif oder andere Abteilungen.',
    pending_dependant_limit_reached:
      'Fünf Anträge warten schon. Weitere kannst du stellen, sobald der Vorstand entschieden hat.',
    person_not_eligible:
      'Die Mitgliedschaft dieser Person ruht oder ist beendet.',
    person_not_found: 'Diese Person gehört nicht mehr zu deiner Familie.',
    plan_not_found: 'Diesen Tarif bietet der Verein nicht mehr an.',
    section_not_found: 'Eine dieser Abteilungen gibt es nicht mehr.',
    wrong_password: 'Das ist nicht dein aktuelles Passwort.',
  },
};
