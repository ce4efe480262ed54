from datetime import timedelta

import pytest

from polyvane.push.messages import PushMessage
from tests.alerts.fixtures import asset_id, scenario

__all__ = ["asset_id", "scenario"]


@pytest.fixture
def message(clock):
    return PushMessage(
        push_token="0a1b2c",
        collapse_id="42",
        title="삼성전자 · Korean stocks",
        body="Bullish → Bearish",
        data={"alertId": "42", "assetId": None},
        expires_at=clock() + timedelta(hours=24),
    )
