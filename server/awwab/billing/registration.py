from flask import Flask

from awwab.billing.receipt_verifier import ReceiptVerifier


def register_billing(app: Flask, receipt_verifier: ReceiptVerifier) -> None:
    pass
