from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

CA_KEY_USAGE = x509.KeyUsage(
    digital_signature=False,
    content_commitment=False,
    key_encipherment=False,
    data_encipherment=False,
    key_agreement=False,
    key_cert_sign=True,
    crl_sign=True,
    encipher_only=False,
    decipher_only=False,
)


class SigningChain:
    """A root, intermediate and leaf with the extensions of Apple's signing chain, valid for ±2 years."""

    def __init__(self, leaf_oid="1.2.840.113635.100.6.11.1", intermediate_oid="1.2.840.113635.100.6.2.1"):
        self.keys = {
            name: ec.generate_private_key(ec.SECP256R1()) for name in ("root", "intermediate", "leaf")
        }
        root = self._issue_certificate("root", issuer="root")
        intermediate = self._issue_certificate("intermediate", issuer="root", marker_oid=intermediate_oid)
        leaf = self._issue_certificate("leaf", issuer="intermediate", marker_oid=leaf_oid)
        self.root_fingerprint = root.fingerprint(SHA256()).hex()
        self.x5c = [
            b64encode(entry.public_bytes(Encoding.DER)).decode() for entry in (leaf, intermediate, root)
        ]

    def sign_payload(self, payload, x5c=None):
        claims = {"signedDate": get_epoch_milliseconds(days=0), **payload}
        return jwt.encode(
            claims, jwt.Key.load(self.keys["leaf"], "ES256"), "ES256", headers={"x5c": x5c or self.x5c}
        )

    def _issue_certificate(self, subject, issuer, marker_oid=None):
        now = datetime.now(UTC)
        public_key, issuer_key = self.keys[subject].public_key(), self.keys[issuer]
        builder = (
            x509.CertificateBuilder(
                issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer}"),
                subject_name=x509.Name.from_rfc4514_string(f"CN={subject}"),
                public_key=public_key,
                serial_number=x509.random_serial_number(),
            )
            .not_valid_before(now - timedelta(days=730))
            .not_valid_after(now + timedelta(days=730))
            .add_extension(x509.BasicConstraints(ca=subject != "leaf", path_length=None), critical=True)
            .add_extension(x509.SubjectKeyIdentifier.from_public_key(public_key), critical=False)
            .add_extension(
                x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False
            )
        )
        if subject != "leaf":
            builder = builder.add_extension(CA_KEY_USAGE, critical=True)
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(issuer_key, SHA256())


def get_epoch_milliseconds(days):
    return int((datetime.now(UTC) + timedelta(days=days)).timestamp() * 1000)
