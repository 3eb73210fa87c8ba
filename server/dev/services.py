from awwab.services import Services
from dev.companion_model import create_dev_companion_model
from dev.fake_mail_sender import FakeMailSender
from dev.fake_receipt_verifier import FakeReceiptVerifier


def create_dev_services() -> Services:
    return Services(
        mail_sender=FakeMailSender(),
        receipt_verifier=FakeReceiptVerifier(),
        companion_model=create_dev_companion_model(),
    )
