from awwab.accounts.mail_sender import MailMessage


class FakeMailSender:
    """Prints each message and keeps it in memory."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []

    def send(self, message: MailMessage) -> None:
        self.messages.append(message)
        print(f"To: {message.recipient}\nSubject: {message.subject}\n\n{message.body}", flush=True)
