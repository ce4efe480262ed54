from tests.analysis.fixtures import scenario
from tests.cli.deployment import deployment

__all__ = ["deployment", "scenario"]
