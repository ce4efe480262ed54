import pytest

from tests.auth.sign_in_flow import SignInFlow


@pytest.fixture
def flow(client, mailer):
    return SignInFlow(client, mailer)
