"""Signs transactions and notifications as the App Store does, under a generated root."""

from base64 import b64encode
from datetime import datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from polyvane.billing.app_store import AppStore
from polyvane.configuration.billing import AppStoreConfiguration
from tests.support.certificates import create_identity
from tests.support.clock import NOW

CONFIGURATION = AppStoreConfiguration(bundle_id="com.polyvane.app", app_apple_id=1234)
PERIOD_END = NOW + timedelta(days=30)

LEAF_MARKER = x509.UnrecognizedExtension(x509.ObjectIdentifier("1.2.840.113635.100.6.11.1"), b"\x05\x00")
CA_MARKER = x509.UnrecognizedExtension(x509.ObjectIdentifier("1.2.840.113635.100.6.2.1"), b"\x05\x00")
ROOT = create_identity("Root", is_ca=True)


def create_chain(root=ROOT, intermediate_options=None, leaf_options=None):
    """Return the leaf, intermediate and root identities."""
    intermediate_defaults = {"issuer": root, "is_ca": True, "extensions": [CA_MARKER]}
    intermediate = create_identity("Intermediate", **intermediate_defaults | (intermediate_options or {}))
    leaf_defaults = {"issuer": intermediate, "extensions": [LEAF_MARKER]}
    return [create_identity("Leaf", **leaf_defaults | (leaf_options or {})), intermediate, root]


def create_app_store():
    return AppStore(CONFIGURATION, root_sha256=ROOT.certificate.fingerprint(SHA256()).hex())


class AppleSigner:
    def __init__(self, clock, chain=None):
        self.clock = clock
        self.chain = chain or create_chain()

    def sign_payload(self, **values):
        payload = {
            name: int(value.timestamp() * 1000) if isinstance(value, datetime) else value
            for name, value in ({"signedDate": self.clock()} | values).items()
        }
        x5c = [b64encode(identity.certificate.public_bytes(Encoding.DER)).decode() for identity in self.chain]
        return jwt.encode(payload, jwt.Key.load(self.chain[0].key, "ES256"), headers={"x5c": x5c})

    def sign_transaction(self, **values):
        defaults = {
            "bundleId": CONFIGURATION.bundle_id,
            "environment": "Production",
            "originalTransactionId": "2000000001",
            "productId": "polyvane.plus.monthly",
            "purchaseDate": NOW,
            "expiresDate": PERIOD_END,
        }
        return self.sign_payload(**defaults | values)

    def sign_renewal_transaction(self, **values):
        second_period = {"purchaseDate": PERIOD_END, "expiresDate": PERIOD_END + timedelta(days=30)}
        return self.sign_transaction(**second_period | values)

    def sign_notification(self, transaction, *, status=1, renewal=None, **data_values):
        data = {
            "bundleId": CONFIGURATION.bundle_id,
            "appAppleId": CONFIGURATION.app_apple_id,
            "environment": "Production",
            "status": status,
            "signedTransactionInfo": transaction,
            "signedRenewalInfo": self.sign_payload(**{"autoRenewStatus": 1} | (renewal or {})),
        }
        return self.sign_payload(version="2.0", data=data | data_values)
