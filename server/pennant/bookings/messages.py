"""Texts of the booking pushes and e-mails."""

from pennant.core.localization import Locale, MessageTemplate, MessageText

BOOKING_CONFIRMED = MessageTemplate(
    en=MessageText("Booking confirmed", "{title}, {start}"),
    de=MessageText("Buchung bestätigt", "{title}, {start}"),
)
BOOKING_RESCHEDULED = MessageTemplate(
    en=MessageText("Booking moved", "Now {title}, {start}"),
    de=MessageText("Buchung verschoben", "Jetzt {title}, {start}"),
)
BOOKING_CANCELLED = MessageTemplate(
    en=MessageText("Booking cancelled", "{title}, {start}.{refund_note}"),
    de=MessageText("Buchung storniert", "{title}, {start}.{refund_note}"),
)
BOOKING_CANCELLED_BY_CLUB = MessageTemplate(
    en=MessageText(
        "{club} cancelled your booking", "{title}, {start}. Reason: {explanation}.{refund_note}"
    ),
    de=MessageText(
        "{club} hat deine Buchung storniert", "{title}, {start}. Grund: {explanation}.{refund_note}"
    ),
)
BOOKING_REMINDER = MessageTemplate(
    en=MessageText("Your booking is coming up", "{title} at {start_time}"),
    de=MessageText("Deine Buchung beginnt bald", "{title} um {start_time} Uhr"),
)
SLOT_FREED = MessageTemplate(
    en=MessageText(
        "{resource} is free again", "{start} has just opened up at {club}. Book it in the app."
    ),
    de=MessageText(
        "{resource} ist wieder frei",
        "{club}: {start} ist gerade frei geworden. Du kannst jetzt in der App buchen.",
    ),
)

REFUND_NOTE = {
    Locale.EN: " You will get a full refund.",
    Locale.DE: " Du bekommst den vollen Betrag zurück.",
}
MEMBERSHIP_ENDED_EXPLANATION = {
    Locale.EN: "The membership has ended",
    Locale.DE: "Die Mitgliedschaft ist beendet",
}
RESOURCE_BLOCKED_EXPLANATION = {
    Locale.EN: "Closed until further notice",
    Locale.DE: "Bis auf Weiteres gesperrt",
}
