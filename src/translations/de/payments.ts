import type {payments as english} from '../en/payments';
import type {Translation} from '../types';

export const payments: Translation<typeof english> = {
  title: 'Beiträge und Belege',
  outstanding: 'Offener Betrag',
  nothingToPay: 'Nichts offen',
  toPay: 'Zu zahlen',
  inProgress: 'Unterwegs',
  pay: 'Bezahlen',
  payNow: 'Jetzt bezahlen',
  tryAgain: 'Erneut versuchen',
  later: 'Später',
  done: 'Fertig',
  viewReceipt: 'Beleg ansehen',
  dueDate: 'Fällig am {{date}}',
  periodAndDueDate: '{{period}} · fällig am {{date}}',
  statuses: {
    open: 'Offen',
    processing: 'In Bearbeitung',
    paid: 'Bezahlt',
    failed: 'Fehlgeschlagen',
  },
  stateNotes: {
    not_completed: 'Zahlung nicht abgeschlossen',
    settling: 'Wir warten auf die Bestätigung deiner Bank.',
    debit_submitted: 'Eine Lastschrift dauert bis zu 14 Werktage.',
    replacement:
      'Wieder offen, weil deine Bank die frühere Zahlung zurückgebucht hat.',
  },
  failureReasons: {
    card_declined: 'Deine Karte wurde abgelehnt.',
    card_expired: 'Deine Karte ist abgelaufen.',
    insufficient_funds: 'Dein Konto war nicht ausreichend gedeckt.',
    authentication_failed: 'Die Freigabe bei deiner Bank hat nicht geklappt.',
    debit_failed: 'Deine Bank hat die Lastschrift abgelehnt.',
    other: 'Die Zahlung hat nicht geklappt.',
  },
  unavailable: {
    notActive:
      'Zum Bezahlen in der App brauchst du eine aktive Mitgliedschaft. Schreib an {{email}}, um den Betrag zu begleichen.',
    notEnabled:
      'Dein Verein nimmt in der App noch keine Zahlungen an. Schreib an {{email}}, um den Betrag zu begleichen.',
  },
  history: {title: 'Bezahlt', dues: 'Beiträge', bookings: 'Buchungen'},
  settlements: {
    paid: 'Bezahlt am {{date}}',
    cash: 'Bar bezahlt am {{date}}',
    waiver: 'Erlassen am {{date}}',
    cancelled: 'Storniert am {{date}}',
  },
  adjustments: {
    pending: {
      title: 'Erstattung unterwegs',
      message:
        'Du bekommst den vollen Betrag auf deine Karte oder dein Konto zurück.',
    },
    succeeded: {
      title: 'Erstattet',
      message:
        'Der volle Betrag wurde erstattet. Bis er auf deinem Kontoauszug steht, können bis zu 10 Werktage vergehen.',
    },
    failed: {
      title: 'Erstattung fehlgeschlagen',
      message:
        'Wir konnten das Geld nicht zurücküberweisen. Schreib an {{email}}, dann erstattet es dir der Verein auf anderem Weg.',
    },
    reversed: {
      title: 'Zurückgebucht',
      message:
        'Deine Bank hat diese Zahlung zurückgebucht. Sie gilt deshalb nicht mehr als bezahlt.',
    },
  },
  empty: {
    title: 'Noch keine Beiträge',
    message: 'Beiträge und Belege für dich und deine Familie erscheinen hier.',
  },
  outcomes: {
    settling: {
      title: 'Deine Zahlung wird bearbeitet',
      message:
        'Das dauert meist nur ein paar Sekunden. Du musst hier nicht warten.',
    },
    debit_submitted: {
      title: 'Lastschrift eingereicht',
      message:
        'Deine Bank braucht dafür bis zu 14 Werktage. Den Beleg bekommst du, sobald das Geld da ist.',
    },
    paid: {
      title: 'Bezahlt. Danke!',
      message: 'Die Zahlung ist bei deinem Verein eingegangen.',
    },
    not_completed: {
      title: 'Zahlung nicht abgeschlossen',
      message:
        'Der Beitrag ist noch offen. Du kannst ihn jetzt oder später bezahlen.',
    },
    failed: {
      title: 'Zahlung fehlgeschlagen',
      message:
        '{{reason}} Versuch es noch einmal oder wähle eine andere Zahlungsart.',
    },
    voided: {
      title: 'Nichts mehr zu zahlen',
      message:
        'Dein Verein hat diesen Beitrag inzwischen als erledigt markiert.',
    },
  },
  details: {
    fee: 'Beitrag',
    period: 'Zeitraum',
    person: 'Mitglied',
    amount: 'Betrag',
  },
  receipt: {
    title: 'Beleg',
    document: 'Beleg {{number}}',
    share: 'Teilen',
    unreadable:
      'Der Beleg lässt sich hier nicht anzeigen. Über „Teilen“ kannst du ihn in einer anderen App öffnen.',
  },
  apiErrors: {
    payments_not_enabled:
      'Dein Verein nimmt in der App noch keine Zahlungen an.',
    payment_provider_unavailable:
      'Der Zahlungsdienst antwortet nicht, es wurde nichts abgebucht. Bitte versuch es noch einmal.',
    payment_in_progress: 'Diese Zahlung wird schon bearbeitet.',
    payment_cancelled:
      'Diese Zahlung wurde abgebrochen. Bitte versuch es noch einmal.',
    due_already_paid: 'Dieser Beitrag ist schon bezahlt.',
    due_voided:
      'Dein Verein hat diesen Beitrag als erledigt markiert. Du musst nichts zahlen.',
    due_not_found: 'Dieser Beitrag ist nicht mehr verfügbar.',
    payment_not_found: 'Dieser Beleg ist nicht mehr verfügbar.',
  },
};
