import type {bookings as english} from '../en/bookings';
import type {Translation} from '../types';

export const bookings: Translation<typeof english> = {
  title: 'Buchen',
  needsMembership: 'Zum Buchen brauchst du eine aktive Mitgliedschaft.',
  day: 'Tag',
  section: 'Abteilung',
  allSections: 'Alle',
  you: 'Du',
  noCharge: 'Kostenlos',
  duration: '{{minutes}} Min.',
  pricePerSlot: '{{price}} je Buchung',
  live: 'Live',
  freeCount: '{{count}} frei',
  bookAt: '{{resource}} um {{time}} buchen',
  opensAt: 'Buchbar ab {{time}}',
  findCourt: 'Freien Platz finden',
  chooseAnotherTime: 'Andere Zeit wählen',
  bookAgain: 'Erneut buchen',
  unavailableReasons: {
    closed: 'Gesperrt',
    notOpen: 'Bald buchbar',
    over: 'Vorbei',
    full: 'Ausgebucht',
  },
  slotStatuses: {
    free: 'Frei',
    booked: 'Belegt',
    mine: 'Meine',
    blocked: 'Gesperrt',
    past: 'Vorbei',
    notOpen: 'Bald buchbar',
  },
  dayParts: {
    morning: 'Vormittag',
    afternoon: 'Nachmittag',
    evening: 'Abend',
  },
  noResources: {
    title: 'Noch nichts buchbar',
    message:
      'Plätze und Räume erscheinen hier, sobald dein Vorstand sie anlegt.',
  },
  noSlots: {
    title: 'Keine Zeiten mehr',
    message:
      'An diesem Tag gibt es nichts mehr zu buchen. Wähle oben einen anderen Tag.',
  },
  resourceRemoved: {
    title: 'Nicht mehr buchbar',
    message:
      'Dein Verein hat diesen Platz entfernt. Geh zurück zu den anderen Plätzen.',
  },
  confirm: {
    title: 'Buchung bestätigen',
    player: 'Wer spielt?',
    usage_one: '{{used}} von {{count}} genutzt',
    usage_other: '{{used}} von {{count}} genutzt',
    action: 'Jetzt buchen',
    pay: 'Zahlungspflichtig buchen',
  },
  terms: {
    free: {
      untilDeadline: 'Stornierbar bis {{deadline}}',
      afterCutoff: 'So kurz vor Beginn kannst du nicht mehr stornieren.',
    },
    paid: {
      untilDeadline: 'Volle Erstattung bis {{deadline}}',
      afterCutoff:
        'So kurz vor Beginn sind Stornierung und Erstattung nicht mehr möglich.',
    },
  },
  limit: {
    title: 'Buchungslimit erreicht',
    self_one:
      'Du hast schon eine anstehende Buchung. Du kannst sie verschieben oder stornieren.',
    self_other:
      'Du hast schon {{count}} anstehende Buchungen. Du kannst eine davon verschieben oder stornieren.',
    dependant_one:
      '{{name}} hat schon eine anstehende Buchung. Du kannst sie verschieben oder stornieren.',
    dependant_other:
      '{{name}} hat schon {{count}} anstehende Buchungen. Du kannst eine davon verschieben oder stornieren.',
  },
  unavailable: {
    alternatives: 'Zur selben Zeit noch frei',
    viewBooking: 'Buchung ansehen',
    missing: {
      title: 'Nicht mehr im Angebot',
      message: 'Dein Verein hat die Plätze oder ihre Öffnungszeiten geändert.',
    },
    booked: {
      title: 'Gerade vergeben',
      message: 'Jemand anderes war einen Moment schneller.',
    },
    mine: {
      title: 'Schon gebucht',
      message: 'Diese Zeit ist für dich oder deine Familie gebucht.',
    },
    blocked: {
      title: 'Zu dieser Zeit gesperrt',
      message: 'Dein Verein hat diese Zeit gerade gesperrt.',
    },
    past: {
      title: 'Leider zu spät',
      message: 'Diese Zeit hat schon begonnen.',
    },
    notOpen: {
      title: 'Noch nicht buchbar',
      message: 'So weit im Voraus nimmt dein Verein keine Buchungen an.',
    },
  },
  result: {
    confirmed: {
      title: 'Der Platz gehört dir',
      dependantTitle: 'Für {{name}} gebucht',
      reminder: 'Wir erinnern dich zwei Stunden vorher.',
      message: 'Viel Spaß!',
    },
    held: {
      title: 'Für dich reserviert',
      message:
        'Bezahle vor Ablauf der Zeit, damit die Buchung bestehen bleibt.',
    },
    settling: {
      title: 'Deine Zahlung wird bearbeitet',
      message: 'Sobald die Zahlung da ist, bestätigen wir deine Buchung.',
    },
    failed: {
      title: 'Zahlung fehlgeschlagen',
      message:
        '{{reason}} Die Zeit ist noch reserviert, du kannst es erneut versuchen.',
    },
    expired: {
      title: 'Reservierung abgelaufen',
      message:
        'Die Zahlung kam nicht rechtzeitig an, deshalb wurde die Zeit wieder freigegeben.',
    },
    cancelled: {
      title: 'Nicht gebucht',
      message: 'Diese Zeit ist nicht mehr für dich reserviert.',
    },
  },
  hold: {
    countdown: 'Noch {{countdown}}',
    pay: '{{price}} zahlen',
    timeLeft: 'Zeit zum Bezahlen',
  },
  phases: {
    held: 'Reserviert',
    confirmed: 'Bestätigt',
    completed: 'Gespielt',
    cancelled: 'Storniert',
    expired: 'Verfallen',
  },
  mine: {
    title: 'Meine Buchungen',
    upcoming: {
      label: 'Geplant',
      emptyTitle: 'Noch nichts gebucht',
      emptyMessage: 'Hier erscheinen die Buchungen für dich und deine Familie.',
    },
    past: {
      label: 'Verlauf',
      emptyTitle: 'Noch kein Verlauf',
      emptyMessage:
        'Hier findest du später gespielte und stornierte Buchungen.',
    },
    alerts: {
      label: 'Alarme',
      emptyTitle: 'Keine Alarme',
      emptyMessage:
        'Tippe auf eine belegte Zeit, und wir sagen dir Bescheid, wenn sie frei wird.',
      hint: 'Wir sagen dir Bescheid, sobald eine dieser Zeiten frei wird.',
    },
  },
  details: {
    title: 'Buchung',
    club: 'Verein',
    duration: 'Dauer',
    resource: 'Wo',
    time: 'Wann',
    player: 'Für',
    price: 'Preis',
    paid: 'Bezahlt',
    cancelUntil: 'Storno bis',
    refundUntil: 'Erstattung bis',
    cancellation: 'Storno',
    notPossible: 'Nicht mehr möglich',
  },
  cancellationReasons: {
    resource_blocked:
      'Dein Verein hat den Platz zu dieser Zeit gesperrt und die Buchung storniert.',
    membership_ended:
      'Diese Buchung wurde storniert, weil die Mitgliedschaft beendet ist.',
  },
  cancel: {
    action: 'Buchung stornieren',
    title: 'Buchung stornieren?',
    message: '{{resource}} am {{start}} wird wieder für andere frei.',
    refund: 'Du bekommst die vollen {{price}} auf deine Karte zurück.',
    keep: 'Buchung behalten',
    success: 'Buchung storniert',
  },
  release: {
    action: 'Freigeben',
    title: 'Zeit freigeben?',
    message:
      '{{resource}} am {{start}} wird wieder für andere frei. Du zahlst nichts.',
    keep: 'Reservierung behalten',
    success: 'Zeit freigegeben',
  },
  reschedule: {
    action: 'Buchung verschieben',
    hint: 'Wähle eine neue Zeit. {{resource}} am {{start}} bleibt gebucht, bis du bestätigst.',
    title: 'Hierhin verschieben?',
    current: 'Bisher',
    new: 'Neu',
    paymentKept: 'Deine Zahlung wird übernommen, du zahlst nichts dazu.',
    slotTaken: 'Gerade vergeben. Deine Buchung bleibt, wie sie ist.',
    success: 'Buchung verschoben',
  },
  alerts: {
    active: 'Alarm an',
    create: 'Sag mir Bescheid',
    explanation:
      'Wird diese Zeit frei, erfährst du es per E-Mail und Mitteilung. Wer zuerst bucht, spielt.',
    blocked: 'Vom Verein gesperrt',
    blockedIndefinitely: 'Bis auf Weiteres',
    resourceScope: 'Nur {{resource}}',
    sectionScope: 'Alle Plätze ({{section}})',
    created: 'Alarm gestellt',
    createdMessage: 'Wir sagen dir Bescheid, wenn die Zeit frei wird.',
    remove: 'Alarm entfernen',
    removeFor: 'Alarm für {{start}} entfernen',
    removeTitle: 'Alarm entfernen?',
    removeMessage:
      'Wir sagen dir dann nicht mehr Bescheid, wenn am {{start}} etwas frei wird.',
    keep: 'Alarm behalten',
    removed: 'Alarm entfernt',
  },
  share: {
    action: 'Buchung teilen',
    text: 'Ich habe {{resource}} gebucht ({{club}}): {{time}}. Bis dann!',
  },
  apiErrors: {
    alert_limit_reached:
      'Mehr Alarme sind nicht möglich. Entferne zuerst einen unter „Meine Buchungen“.',
    alert_not_found: 'Dieser Alarm ist schon beendet.',
    booking_limit_reached:
      'Buchungslimit erreicht. Verschiebe oder storniere zuerst eine andere Buchung.',
    booking_not_confirmed:
      'Nur eine bestätigte Buchung lässt sich verschieben.',
    booking_not_found: 'Diese Buchung ist nicht mehr verfügbar.',
    booking_not_payable: 'Für diese Buchung ist nichts zu zahlen.',
    cancel_cutoff_passed:
      'So kurz vor Beginn lässt sich die Buchung nicht mehr stornieren oder verschieben.',
    hold_expired: 'Die Reservierung ist abgelaufen. Bitte buche neu.',
    invalid_slot:
      'Die Öffnungszeiten haben sich geändert. Bitte wähle eine andere Zeit.',
    outside_booking_window:
      'So weit im Voraus nimmt dein Verein keine Buchungen an.',
    price_changed:
      'Der Preis hat sich gerade geändert. Prüfe ihn und bestätige noch einmal.',
    price_mismatch:
      'Eine Buchung lässt sich nur auf eine Zeit zum selben Preis verschieben.',
    resource_not_found: 'Dieser Platz ist nicht mehr buchbar.',
    slot_blocked: 'Dein Verein hat diese Zeit gerade gesperrt.',
    slot_free:
      'Diese Zeit ist gerade frei geworden. Du kannst sie jetzt buchen.',
    slot_in_past: 'Diese Zeit hat schon begonnen.',
    slot_taken: 'Gerade vergeben. Bitte wähle eine andere Zeit.',
  },
};
