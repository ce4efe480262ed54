"""Verifies a JWS that the App Store signed, offline, against Apple's pinned root certificate."""

from base64 import b64decode
from datetime import datetime
from itertools import pairwise
from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.hazmat.primitives.hashes import SHA256
from pydantic import AwareDatetime, BaseModel, Field

from polyvane.billing.purchase import InvalidReceiptError
from polyvane.billing.store_payload import StorePayload

# Apple Root CA - G3, valid until 2039-04-30.
APPLE_ROOT_SHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    TypeError,
    ValueError,
)


class SignedPayload(StorePayload):
    signed_date: AwareDatetime


class JwsHeader(BaseModel):
    # The leaf, intermediate and root certificates, as base64 DER.
    x5c: Annotated[list[str], Field(min_length=3, max_length=3)]


PayloadType = TypeVar("PayloadType", bound=SignedPayload)


def verify_signed_payload(jws: str, payload_class: type[PayloadType], root_sha256: str) -> PayloadType:
    """Return the payload of `jws`, or raise InvalidReceiptError unless it chains to `root_sha256`."""
    try:
        header = JwsHeader.model_validate(jwt.get_unverified_header(jws))
        chain = [x509.load_der_x509_certificate(b64decode(encoded)) for encoded in header.x5c]
        leaf_key = verify_chain(chain, root_sha256)
        payload = payload_class.model_validate_json(jwt.PyJWS().decode(jws, leaf_key))
    except VERIFICATION_ERRORS as error:
        raise InvalidReceiptError(f"The JWS failed verification with {type(error).__name__}.") from None
    require_validity(chain, payload.signed_date)
    return payload


def verify_chain(chain: list[x509.Certificate], root_sha256: str) -> jwt.Key:
    """Return the leaf's key once every certificate has the issuer and the role that Apple gives it."""
    leaf, intermediate, root = chain
    if root.fingerprint(SHA256()).hex() != root_sha256:
        raise InvalidReceiptError("The root certificate in x5c is not the pinned one.")
    for certificate, issuer in pairwise(chain):
        certificate.verify_directly_issued_by(issuer)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise InvalidReceiptError("The intermediate certificate in x5c is not a CA.")
    # Apple's root also certifies developers' keys; only these extensions mark the App Store's own.
    intermediate.extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    leaf_key = leaf.public_key()
    if not isinstance(leaf_key, EllipticCurvePublicKey):
        raise InvalidReceiptError("The leaf certificate in x5c has no elliptic-curve key.")
    return jwt.Key.load(leaf_key, "ES256")


def require_validity(chain: list[x509.Certificate], signed_date: datetime) -> None:
    for certificate in chain:
        if not certificate.not_valid_before_utc <= signed_date <= certificate.not_valid_after_utc:
            raise InvalidReceiptError(
                f"A certificate in x5c is not valid at signedDate={signed_date.isoformat()}."
            )
