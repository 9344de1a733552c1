"""E-mails about a membership. `name` is the person concerned, who may be a dependant."""

from pennant.core.localization import MessageTemplate, MessageText

APPLICATION_SENT = MessageTemplate(
    en=MessageText(
        "Your application to {club}",
        "The membership application for {name} is with the board. "
        "We’ll e-mail you when they decide.",
    ),
    de=MessageText(
        "{club}: Dein Aufnahmeantrag",
        "Der Aufnahmeantrag für {name} liegt jetzt beim Vorstand. "
        "Wir schreiben dir, sobald er entschieden hat.",
    ),
)
APPLICATION_APPROVED = MessageTemplate(
    en=MessageText(
        "Welcome to {club}",
        "The board has approved the application for {name}.\n\n"
        "Membership number: {number}\nPlan: {plan}\n\n"
        "The membership card is in the Pennant app, under Profile.",
    ),
    de=MessageText(
        "{club}: Willkommen im Verein!",
        "Der Vorstand hat den Aufnahmeantrag für {name} angenommen.\n\n"
        "Mitgliedsnummer: {number}\nTarif: {plan}\n\n"
        "Den Mitgliedsausweis findest du in der Pennant-App unter Profil.",
    ),
)
APPLICATION_REJECTED = MessageTemplate(
    en=MessageText(
        "Your application to {club} was declined",
        "The board has declined the application for {name}. "
        "If you have questions, write to {contact_email}.",
    ),
    de=MessageText(
        "{club}: Dein Aufnahmeantrag wurde abgelehnt",
        "Der Vorstand hat den Aufnahmeantrag für {name} abgelehnt. "
        "Bei Fragen schreib an {contact_email}.",
    ),
)
CHANGE_APPROVED = MessageTemplate(
    en=MessageText(
        "Membership changed at {club}",
        "The board has changed the membership of {name}.\n\n"
        "Sections, from today: {sections}\nPlan, from the next billing period: {plan}",
    ),
    de=MessageText(
        "{club}: Mitgliedschaft geändert",
        "Der Vorstand hat die Mitgliedschaft von {name} geändert.\n\n"
        "Abteilungen ab heute: {sections}\nTarif ab dem nächsten Beitragszeitraum: {plan}",
    ),
)
CHANGE_REJECTED = MessageTemplate(
    en=MessageText(
        "Your change request at {club} was declined",
        "The board has declined the requested change, so the membership of {name} stays as it is. "
        "If you have questions, write to {contact_email}.",
    ),
    de=MessageText(
        "{club}: Dein Änderungsantrag wurde abgelehnt",
        "Der Vorstand hat die Änderung abgelehnt. Die Mitgliedschaft von {name} bleibt, wie sie "
        "ist. Bei Fragen schreib an {contact_email}.",
    ),
)
TERMINATION_CONFIRMED = MessageTemplate(
    en=MessageText(
        "Your notice to {club}",
        "We received your notice on {today}. The membership of {name} ends on {ends_on}. "
        "Until then, you can withdraw the notice in the Pennant app.",
    ),
    de=MessageText(
        "{club}: Deine Kündigung",
        "Deine Kündigung ist am {today} eingegangen. Die Mitgliedschaft von {name} endet am "
        "{ends_on}. Bis dahin kannst du die Kündigung in der Pennant-App zurücknehmen.",
    ),
)
MEMBERSHIP_SUSPENDED = MessageTemplate(
    en=MessageText(
        "Membership suspended at {club}",
        "The board has suspended the membership of {name}. Booking and event registration are "
        "paused until it is reinstated. If you have questions, write to {contact_email}.",
    ),
    de=MessageText(
        "{club}: Mitgliedschaft ruht",
        "Der Vorstand hat die Mitgliedschaft von {name} ruhend gestellt. Buchungen und Anmeldungen "
        "sind so lange nicht möglich. Bei Fragen schreib an {contact_email}.",
    ),
)
MEMBERSHIP_REINSTATED = MessageTemplate(
    en=MessageText(
        "Membership active again at {club}",
        "The board has reinstated the membership of {name}. Welcome back!",
    ),
    de=MessageText(
        "{club}: Mitgliedschaft wieder aktiv",
        "Der Vorstand hat die Mitgliedschaft von {name} wieder aktiviert. Willkommen zurück!",
    ),
)
MEMBERSHIP_ENDED = MessageTemplate(
    en=MessageText(
        "Membership ended at {club}",
        "The membership of {name} has ended. Upcoming bookings and event registrations are "
        "cancelled, and paid bookings are refunded in full. "
        "If you have questions, write to {contact_email}.",
    ),
    de=MessageText(
        "{club}: Mitgliedschaft beendet",
        "Die Mitgliedschaft von {name} ist beendet. Anstehende Buchungen und Anmeldungen sind "
        "storniert, bezahlte Buchungen werden voll erstattet. "
        "Bei Fragen schreib an {contact_email}.",
    ),
)
INVITATION = MessageTemplate(
    en=MessageText(
        "Your own login for {club}",
        "{manager} invites you to manage the membership of {name} at {club} yourself.\n\n"
        "1. Open the Pennant app and choose {club}.\n"
        "2. Sign in or register with this e-mail address.\n"
        "3. Tap “I have an invitation code” and enter this code:\n\n{code}\n\n"
        "It is valid until {expires_at}. Your membership number and bookings stay yours.",
    ),
    de=MessageText(
        "{club}: Dein eigener Zugang",
        "{manager} lädt dich ein, die Mitgliedschaft von {name} selbst zu verwalten.\n\n"
        "1. Öffne die Pennant-App und wähle {club}.\n"
        "2. Melde dich mit dieser E-Mail-Adresse an oder registriere dich damit.\n"
        "3. Tippe auf „Ich habe einen Einladungscode“ und gib diesen Code ein:\n\n{code}\n\n"
        "Er gilt bis {expires_at}. Deine Mitgliedsnummer und deine Buchungen bleiben erhalten.",
    ),
)
INVITATION_ACCEPTED = MessageTemplate(
    en=MessageText(
        "Invitation accepted at {club}",
        "{name} now has their own login and no longer appears in your family.",
    ),
    de=MessageText(
        "{club}: Einladung angenommen",
        "{name} hat jetzt einen eigenen Zugang und erscheint nicht mehr in deiner Familie.",
    ),
)
