from tests.analysis.fixtures import scenario

__all__ = ["scenario"]
