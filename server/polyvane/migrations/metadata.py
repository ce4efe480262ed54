"""Collects the tables of every domain for Alembic."""

from importlib import import_module
from pathlib import Path

from sqlalchemy import MetaData

import polyvane
from polyvane.database import Base


def load_metadata() -> MetaData:
    for tables_path in Path(polyvane.__file__).parent.glob("*/tables.py"):
        import_module(f"polyvane.{tables_path.parent.name}.tables")
    return Base.metadata
