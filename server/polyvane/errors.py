"""Errors that an operator can act on."""

from pydantic import ValidationError


class PolyvaneError(Exception):
    """An expected failure. Commands print its message without a traceback."""


def describe_validation_error(error: ValidationError) -> str:
    """Return one `key.path: message` line per problem, without the values, which can be secrets."""
    return "\n".join(
        f"  {'.'.join(str(part) for part in problem['loc']) or 'top level'}: {problem['msg']}"
        for problem in error.errors()
    )
