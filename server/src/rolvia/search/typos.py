"""Finds the indexed words that are one typo away from a query's words."""

from collections.abc import Iterable, Sequence
from string import ascii_lowercase

from sqlalchemy import any_, func, select
from sqlalchemy.orm import Session

from rolvia.search.models import SearchWord

# A shorter word has dozens of corrections, which make a query slow.
MIN_LIKELY_TYPO_LENGTH = 3


def list_single_edits(word: str) -> set[str]:
    """Return every string that one deletion, transposition, substitution or insertion makes."""
    edits = set()
    for index in range(len(word) + 1):
        prefix, suffix = word[:index], word[index:]
        edits.add(prefix + suffix[1:])
        edits.add(prefix + suffix[1:2] + suffix[:1] + suffix[2:])
        for letter in ascii_lowercase:
            edits.add(prefix + letter + suffix[1:])
            edits.add(prefix + letter + suffix)
    return edits - {word}


def list_likely_typos(session: Session, words: Sequence[str]) -> list[str]:
    """Return the words that are not indexed, or the long words when all are indexed."""
    indexed_words = set(session.scalars(select(SearchWord.word).where(SearchWord.word.in_(words))))
    unknown_words = [word for word in words if word not in indexed_words and word[0].isalpha()]
    return unknown_words or [word for word in words if len(word) >= MIN_LIKELY_TYPO_LENGTH]


def find_corrections(session: Session, words: Iterable[str]) -> dict[str, set[str]]:
    edits_by_word = {word: list_single_edits(word) for word in words if not word[0].isdigit()}
    # One string binds faster than an array of a thousand.
    candidates = " ".join(edit for edits in edits_by_word.values() for edit in edits)
    is_candidate = SearchWord.word == any_(func.string_to_array(candidates, " "))
    indexed_words = set(session.scalars(select(SearchWord.word).where(is_candidate)))
    return {word: edits & indexed_words for word, edits in edits_by_word.items()}
