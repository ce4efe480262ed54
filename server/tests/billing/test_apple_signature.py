from dataclasses import replace

import jwt
import pytest
from hypothesis import example, given
from hypothesis import strategies as st

from polyvane.billing.app_store import AppStore
from polyvane.billing.purchase import InvalidReceiptError
from tests.billing.apple import CONFIGURATION, PERIOD_END, ROOT, AppleSigner, create_app_store, create_chain
from tests.support.certificates import create_identity

OTHER_ROOT = create_identity("Root", is_ca=True)
CHAIN = create_chain()
INVALID_CHAINS = {
    "another root": create_chain(OTHER_ROOT),
    "intermediate not issued by the root": [*create_chain(OTHER_ROOT)[:2], ROOT],
    "leaf not issued by the intermediate": [create_chain()[0], *CHAIN[1:]],
    "signed without the leaf's key": [replace(CHAIN[0], key=create_chain()[0].key), *CHAIN[1:]],
    "leaf without Apple's extension": create_chain(leaf_options={"extensions": []}),
    "intermediate without Apple's extension": create_chain(intermediate_options={"extensions": []}),
    "intermediate that is no CA": create_chain(intermediate_options={"is_ca": False}),
    "expired leaf": create_chain(leaf_options={"expiry_year": 2026}),
    "expired intermediate": create_chain(intermediate_options={"expiry_year": 2026}),
    "two certificates": CHAIN[:2],
}


def test_valid_chain_yields_the_transaction(apple):
    purchase = create_app_store().verify_transaction(apple.sign_transaction())

    assert (purchase.purchase_id, purchase.expires_at) == ("2000000001", PERIOD_END)


@pytest.mark.parametrize("chain", INVALID_CHAINS.values(), ids=INVALID_CHAINS)
def test_invalid_chain_is_refused(clock, chain):
    with pytest.raises(InvalidReceiptError):
        create_app_store().verify_transaction(AppleSigner(clock, chain).sign_transaction())


def test_default_pin_refuses_a_generated_root(apple):
    with pytest.raises(InvalidReceiptError, match="not the pinned one"):
        AppStore(CONFIGURATION).verify_transaction(apple.sign_transaction())


def test_altered_payload_is_refused(apple):
    header, _, signature = apple.sign_transaction().split(".")
    _, altered_payload, _ = apple.sign_renewal_transaction().split(".")

    with pytest.raises(InvalidReceiptError):
        create_app_store().verify_transaction(f"{header}.{altered_payload}.{signature}")


def test_unsigned_token_with_a_valid_chain_is_refused(apple):
    signed = jwt.decode_complete(apple.sign_transaction(), options={"verify_signature": False})
    unsigned = jwt.encode(signed["payload"], None, "none", headers={"x5c": signed["header"]["x5c"]})

    with pytest.raises(InvalidReceiptError):
        create_app_store().verify_transaction(unsigned)


@pytest.mark.parametrize(
    "values",
    [
        {"bundleId": "com.example.other"},
        {"productId": "other.product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
        {"expiresDate": None},
    ],
    ids=str,
)
def test_transaction_that_is_not_one_of_our_subscriptions_is_refused(apple, values):
    with pytest.raises(InvalidReceiptError):
        create_app_store().verify_transaction(apple.sign_transaction(**values))


def test_sandbox_transaction_is_accepted_and_marked(apple):
    assert create_app_store().verify_transaction(apple.sign_transaction(environment="Sandbox")).is_test


@given(
    st.text()
    | st.lists(st.text(), min_size=3, max_size=3).map(lambda x5c: jwt.encode({}, None, "none", {"x5c": x5c}))
)
@example("demo:polyvane.plus.monthly:1")
@example("\ud800")
def test_arbitrary_text_is_an_invalid_receipt(receipt):
    with pytest.raises(InvalidReceiptError):
        create_app_store().verify_transaction(receipt)
