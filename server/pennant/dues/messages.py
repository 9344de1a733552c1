from pennant.core.localization import MessageTemplate, MessageText

PERIODIC_DUES_CREATED = MessageTemplate(
    en=MessageText(
        "Membership fee at {club}: {total}",
        "A new billing period has begun:\n\n{dues}\n\n"
        "Your fees are in the Pennant app, under Profile. The app never debits them by itself. "
        "If you have questions, write to {contact_email}.",
    ),
    de=MessageText(
        "{club}: Mitgliedsbeitrag über {total}",
        "Ein neuer Beitragszeitraum hat begonnen:\n\n{dues}\n\n"
        "Deine Beiträge findest du in der Pennant-App unter Profil. Die App bucht sie nicht "
        "automatisch ab. Bei Fragen schreib an {contact_email}.",
    ),
)
ONE_OFF_DUE_CREATED = MessageTemplate(
    en=MessageText(
        "New fee: {title}",
        "{club} has added a fee of {amount} for {name}: “{title}”. It is due on {due_date}. "
        "You will find it in your profile in the app.",
    ),
    de=MessageText(
        "Neuer Beitrag: {title}",
        "{club} hat für {name} einen Beitrag über {amount} eingetragen: „{title}“. Er ist am "
        "{due_date} fällig. Du findest ihn in der App in deinem Profil.",
    ),
)
