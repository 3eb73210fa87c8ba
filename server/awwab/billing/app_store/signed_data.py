from base64 import b64decode
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.x509.verification import ExtensionPolicy, PolicyBuilder, Store, VerificationError
from pydantic import BaseModel

from awwab.billing.app_store.payloads import SignedPayload
from awwab.billing.receipt_verifier import InvalidReceiptError

APPLE_ROOT_CA_G3_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
# Apple's root also issues certificates to developers. Only its own signing chain has these extensions.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

SignedPayloadT = TypeVar("SignedPayloadT", bound=SignedPayload)


class _Header(BaseModel):
    x5c: tuple[str, str, str]


def decode_signed_data(jws: str, model: type[SignedPayloadT], root_fingerprint: str) -> SignedPayloadT:
    """Returns the payload of `jws` if its signer chains to the root whose SHA-256 is `root_fingerprint`."""
    try:
        unverified = jwt.decode_complete(jws, options={"verify_signature": False})
        header = _Header.model_validate(unverified["header"])
        signed_at = SignedPayload.model_validate(unverified["payload"]).signed_date
        public_key = _verify_chain(header, signed_at, root_fingerprint)
        return model.model_validate(jwt.decode(jws, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"]))
    except (
        jwt.PyJWTError,
        VerificationError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        ValueError,
    ) as error:
        raise InvalidReceiptError(f"{model.__name__} verification raised {type(error).__name__}") from error


def _verify_chain(header: _Header, signed_at: datetime, root_fingerprint: str) -> EllipticCurvePublicKey:
    leaf, intermediate, root = (x509.load_der_x509_certificate(b64decode(entry)) for entry in header.x5c)
    if root.fingerprint(SHA256()).hex() != root_fingerprint:
        raise InvalidReceiptError("x5c root does not match the pinned fingerprint")

    verifier = (
        PolicyBuilder()
        .store(Store([root]))
        .time(signed_at)
        # The default end-entity policy is for TLS and rejects Apple's leaf.
        .extension_policies(
            ca_policy=ExtensionPolicy.webpki_defaults_ca(), ee_policy=ExtensionPolicy.permit_all()
        )
        .build_client_verifier()
    )
    verifier.verify(leaf, [intermediate])
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("x5c leaf key is not an elliptic curve key")
    return public_key
