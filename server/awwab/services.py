from dataclasses import dataclass

from awwab.accounts.mail_sender import MailSender
from awwab.billing.receipt_verifier import ReceiptVerifier
from awwab.companion.model import CompanionModel


@dataclass(frozen=True, kw_only=True)
class Services:
    """The external systems that an entry point passes to `create_app`."""

    mail_sender: MailSender
    receipt_verifier: ReceiptVerifier
    companion_model: CompanionModel
