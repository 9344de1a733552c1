from pennant.core.localization import MessageTemplate, MessageText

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
