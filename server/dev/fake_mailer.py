from pennant.integrations.mail import Email, MailDeliveryError


class FakeMailer:
    def __init__(self) -> None:
        self.is_available = True
        self.sent_emails: list[Email] = []

    async def send_email(self, email: Email) -> None:
        if not self.is_available:
            raise MailDeliveryError("FakeMailer has is_available=False")
        self.sent_emails.append(email)

    def list_emails(self, recipient: str) -> list[Email]:
        """Return the e-mails sent to `recipient`, newest first."""
        return [email for email in reversed(self.sent_emails) if email.recipient == recipient]


class ConsoleMailer(FakeMailer):
    async def send_email(self, email: Email) -> None:
        await super().send_email(email)
        print(f"\nTo: {email.recipient}\nSubject: {email.subject}\n\n{email.body}\n", flush=True)
