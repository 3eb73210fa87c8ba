from dataclasses import dataclass
from typing import Protocol

from awwab.core.dependency import Dependency


@dataclass(frozen=True, kw_only=True)
class MailMessage:
    recipient: str
    subject: str
    body: str


class MailDeliveryError(Exception):
    pass


class MailSender(Protocol):
    def send(self, message: MailMessage) -> None:
        """Raises MailDeliveryError unless the mail server accepts `message`."""


current_mail_sender = Dependency[MailSender]("mail_sender")
