"""Finds the indexed words that are one typo away from a query's words."""

from collections.abc import Iterable
from string import ascii_lowercase

from sqlalchemy import any_, func, select
from sqlalchemy.orm import Session

from rolvia.search.models import SearchWord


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


def find_corrections(session: Session, words: Iterable[str]) -> dict[str, set[str]]:
    edits_by_word = {word: list_single_edits(word) for word in words if not word[0].isdigit()}
    # One string binds faster than an array of a thousand.
    candidates = " ".join(edit for edits in edits_by_word.values() for edit in edits)
    is_candidate = SearchWord.word == any_(func.string_to_array(candidates, " "))
    indexed_words = set(session.scalars(select(SearchWord.word).where(is_candidate)))
    return {word: edits & indexed_words for word, edits in edits_by_word.items()}
