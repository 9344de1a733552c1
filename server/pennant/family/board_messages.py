"""E-mails that tell the board what a member did."""

from pennant.core.localization import MessageTemplate, MessageText

APPLICATION_RECEIVED = MessageTemplate(
    en=MessageText(
        "New application to {club}", "{name} has applied for membership, on the plan {plan}."
    ),
    de=MessageText(
        "{club}: Neuer Aufnahmeantrag", "Für {name} liegt ein Aufnahmeantrag vor, Tarif {plan}."
    ),
)
CHANGE_REQUESTED = MessageTemplate(
    en=MessageText(
        "New change request at {club}",
        "A change was requested for {name}.\n\nPlan: {plan}\nSections: {sections}",
    ),
    de=MessageText(
        "{club}: Neuer Änderungsantrag",
        "Für {name} wurde eine Änderung beantragt.\n\nTarif: {plan}\nAbteilungen: {sections}",
    ),
)
TERMINATION_RECEIVED = MessageTemplate(
    en=MessageText(
        "Notice given at {club}", "Notice was given for {name}. The membership ends on {ends_on}."
    ),
    de=MessageText(
        "{club}: Neue Kündigung", "Die Mitgliedschaft von {name} wurde zum {ends_on} gekündigt."
    ),
)
TERMINATION_WITHDRAWN = MessageTemplate(
    en=MessageText(
        "Notice withdrawn at {club}",
        "The notice for {name} was withdrawn. The membership continues.",
    ),
    de=MessageText(
        "{club}: Kündigung zurückgenommen",
        "Die Kündigung für {name} wurde zurückgenommen. Die Mitgliedschaft läuft weiter.",
    ),
)
DEPENDANT_REMOVED = MessageTemplate(
    en=MessageText(
        "Family member removed at {club}",
        "{manager} has removed {name} from their family. The membership has ended.",
    ),
    de=MessageText(
        "{club}: Familienmitglied abgemeldet",
        "{manager} hat {name} abgemeldet. Die Mitgliedschaft ist beendet.",
    ),
)
