"""E-mails to the board. They outlive the account in the outbox, so they name no person."""

from pennant.core.localization import MessageTemplate, MessageText

MEMBER_DELETED_ACCOUNT = MessageTemplate(
    en=MessageText(
        "A member of {club} deleted their account",
        "A member has deleted their Pennant account. Their family’s memberships have ended, and "
        "their personal data is erased.\n\n"
        "Membership numbers: {numbers}\nUnpaid fees that were voided: {voided_amount}",
    ),
    de=MessageText(
        "{club}: Ein Mitglied hat sein Konto gelöscht",
        "Ein Mitglied hat sein Pennant-Konto gelöscht. Die Mitgliedschaften der Familie sind "
        "beendet und die persönlichen Daten gelöscht.\n\n"
        "Mitgliedsnummern: {numbers}\nStornierte offene Beiträge: {voided_amount}",
    ),
)
APPLICANT_DELETED_ACCOUNT = MessageTemplate(
    en=MessageText(
        "An applicant to {club} deleted their account",
        "An applicant has deleted their Pennant account. Their application is erased.",
    ),
    de=MessageText(
        "{club}: Ein Aufnahmeantrag wurde gelöscht",
        "Die Person hat ihr Pennant-Konto gelöscht. Damit entfällt auch ihr Aufnahmeantrag.",
    ),
)
