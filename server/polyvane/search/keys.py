"""Reduces names and queries to keys in which case, punctuation, width and Unicode form do not matter.

Hangul is reduced to its keystrokes, so every state that a Korean keyboard passes through while a name is
typed (삼, 삼ㅅ, 삼서, 삼성) is a prefix of that name's key.
"""

import re
import unicodedata

COMPOUND_VOWELS = {
    "ㅘ": "ㅗㅏ",
    "ㅙ": "ㅗㅐ",
    "ㅚ": "ㅗㅣ",
    "ㅝ": "ㅜㅓ",
    "ㅞ": "ㅜㅔ",
    "ㅟ": "ㅜㅣ",
    "ㅢ": "ㅡㅣ",
}
# The conjoining jamo that follow a syllable's initial consonant: its vowel and its final consonant.
VOWEL_PATTERN = re.compile("[\u1161-\u1175]")
VOWEL_OR_FINAL_PATTERN = re.compile("[\u1161-\u1175\u11a8-\u11c2]")
# The finals, and the two compound consonants (ㅀ, ㅄ) that decompose to archaic initials.
NON_INITIAL_CONSONANTS = [*map(chr, range(0x11A8, 0x11C3)), "\u111a", "\u1121"]


def decompose_text(text: str) -> str:
    """Return the lower-case letters and digits of `text`, without accents and with Hangul as jamo."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKD", text).casefold()))


def split_into_initials(consonant: str) -> str:
    """Return the initial consonants that type `consonant`: HANGUL JONGSEONG NIEUN-CIEUC gives ㄴ and ㅈ."""
    letter_names = unicodedata.name(consonant).split()[-1].split("-")
    return "".join(unicodedata.lookup(f"HANGUL CHOSEONG {name}") for name in letter_names)


KEYSTROKE_TABLE = str.maketrans(
    {consonant: split_into_initials(consonant) for consonant in NON_INITIAL_CONSONANTS}
    | {decompose_text(vowel): decompose_text(parts) for vowel, parts in COMPOUND_VOWELS.items()}
)


def get_search_key(text: str) -> str:
    return decompose_text(text).translate(KEYSTROKE_TABLE)


def get_initials_key(text: str) -> str:
    """Return the key with each Hangul syllable cut to its initial consonant: 삼성전자 gives ㅅㅅㅈㅈ."""
    return VOWEL_OR_FINAL_PATTERN.sub("", decompose_text(text))


def has_hangul_vowel(search_key: str) -> bool:
    return VOWEL_PATTERN.search(search_key) is not None
