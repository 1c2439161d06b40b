"""Turns text into the lexemes of the full-text index.

A lexeme is a word, a full name without separators ("=rueneuve") or a tag ("#pharmacy").
Apart from that prefix it holds only [a-z0-9], so it needs no quoting in a tsvector or tsquery.
"""

import re
from collections.abc import Iterable
from functools import lru_cache

from anyascii import anyascii

STREET_TAG = "street"
POSTAL_CODE_TAG = "postal_code"
# PostgreSQL refuses a lexeme of 2 kB, which the transliteration of a name can exceed.
MAX_LEXEME_LENGTH = 255

# Words joined by apostrophes, hyphens, points or ampersands: "l'ecuyer", "saint-gilles", "h&m".
_COMPOUND_PATTERN = re.compile(r"[a-z0-9]+(?:['`.&-][a-z0-9]+)*")
_WORD_PATTERN = re.compile(r"[a-z0-9]+")


def split_words(text: str) -> list[str]:
    """Return the words of text in lower-case ASCII."""
    return _WORD_PATTERN.findall(anyascii(text).lower())


def split_compounds(text: str) -> list[list[str]]:
    """Return the words of text, grouped by compound: [["rue"], ["saint", "gilles"]]."""
    compounds = _COMPOUND_PATTERN.findall(anyascii(text).lower())
    return [_WORD_PATTERN.findall(compound) for compound in compounds]


def remove_separators(text: str) -> str:
    return "".join(split_words(text))


def create_full_name_lexeme(name: str) -> str:
    return f"={remove_separators(name)}"


def create_tag_lexeme(tag: str) -> str:
    return f"#{remove_separators(tag)}"


@lru_cache(maxsize=4096)
def _create_text_lexemes(text: str) -> frozenset[str]:
    compounds = split_compounds(text)
    joined_compounds = {"".join(words) for words in compounds if not words[0].isdigit()}
    return frozenset(joined_compounds.union(*compounds))


def create_word_lexemes(texts: Iterable[str | None]) -> set[str]:
    """Return each word of texts, and each compound joined: "saint", "gilles", "saintgilles"."""
    return {lexeme for text in texts if text for lexeme in _create_text_lexemes(text)}


def format_tsvector(lexemes: Iterable[str]) -> str:
    return " ".join(sorted(lexeme[:MAX_LEXEME_LENGTH] for lexeme in lexemes))
