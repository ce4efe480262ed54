from tests.alerts.fixtures import asset_id, scenario

__all__ = ["asset_id", "scenario"]
