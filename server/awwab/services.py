from dataclasses import dataclass

from awwab.accounts.mail_sender import MailSender
from awwab.billing.receipt_verifier import ReceiptVerifier
from awwab.companion.model import CompanionModel
from awwab.notifications.push_sender import PushSender


@dataclass(frozen=True, kw_only=True)
class Services:
    """The external systems that an entry point passes to `create_app`."""

    mail_sender: MailSender
    push_sender: PushSender
    receipt_verifier: ReceiptVerifier
    companion_model: CompanionModel
