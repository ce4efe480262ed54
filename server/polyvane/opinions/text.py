"""Makes untrusted text safe to store and to show."""

import unicodedata

# Controls (NUL, terminal escapes), format characters (direction overrides) and lone surrogates.
CONTROL_CATEGORIES = {"Cc", "Cf", "Cs"}


def remove_control_characters(text: str) -> str:
    if text.isprintable():
        return text
    return "".join(
        character for character in text if unicodedata.category(character) not in CONTROL_CATEGORIES
    )


def clean_text(text: str, max_length: int) -> str:
    """Return `text` on one line without control characters, shortened at a word to `max_length`."""
    words = (remove_control_characters(word) for word in text.split())
    line = " ".join(word for word in words if word)
    if len(line) <= max_length:
        return line
    last_space_index = line.rfind(" ", max_length // 2, max_length)
    return line[: last_space_index if last_space_index > 0 else max_length - 1] + "…"
