from awwab.notifications.stored_push_sender import StoredPushSender
from awwab.services import Services
from dev.companion_model import create_dev_companion_model
from dev.fake_mail_sender import FakeMailSender
from dev.fake_receipt_verifier import FakeReceiptVerifier
from dev.recording_push_sender import RecordingPushSender


def create_dev_services() -> Services:
    return Services(
        mail_sender=FakeMailSender(),
        push_sender=RecordingPushSender(StoredPushSender()),
        receipt_verifier=FakeReceiptVerifier(),
        companion_model=create_dev_companion_model(),
    )
