"""Translates search text into tsquery expressions."""

import re
from collections.abc import Collection, Iterable, Mapping
from dataclasses import dataclass

from rolvia.search.lexemes import (
    POSTAL_CODE_TAG,
    STREET_TAG,
    create_full_name_lexeme,
    create_tag_lexeme,
    remove_separators,
    split_compounds,
    split_words,
)
from rolvia.search.tag_terms import find_tags, is_tag_term

_HOUSE_NUMBER_PATTERN = re.compile(r"\d+[a-z]?")

# A shorter word is a prefix only while it is being typed: "de" begins thousands of words.
MIN_INNER_PREFIX_LENGTH = 3

_EXPANSIONS_BY_ABBREVIATION = {
    "av": ["avenue"],
    "bd": ["boulevard"],
    "blvd": ["boulevard"],
    "ch": ["chaussee"],
    "chee": ["chaussee"],
    "pl": ["place"],
    "sq": ["square"],
    "st": ["saint", "sint", "sankt"],
    "ste": ["sainte"],
    "stwg": ["steenweg"],
}


@dataclass(frozen=True)
class TextQuery:
    """tsquery expressions, from the strictest match to the loosest."""

    # full_name, of a street or postal code.
    full_location_name: str
    full_name: str
    all_words: str
    # For distant entries: "rue" or a final "s" as a prefix would read much of the whole index.
    last_prefix: str
    all_prefixes: str
    any_prefix: str


def is_house_number(word: str) -> bool:
    return _HOUSE_NUMBER_PATTERN.fullmatch(word) is not None


def _join_expressions(operator: str, expressions: Iterable[str]) -> str:
    operands = sorted(set(expressions))
    return operands[0] if len(operands) == 1 else f"({operator.join(operands)})"


def _join_or(expressions: Iterable[str]) -> str:
    return _join_expressions("|", expressions)


def _join_and(expressions: Iterable[str]) -> str:
    return _join_expressions("&", expressions)


@dataclass(frozen=True)
class _ExpressionBuilder:
    corrections: Mapping[str, set[str]]
    allows_house_number: bool
    prefix_words: Collection[str]

    def build_for_word(self, word: str) -> str:
        allows_typo = word in self.corrections
        allows_prefix = word in self.prefix_words
        tags = {word} | find_tags(word, allows_prefix=allows_prefix, allows_typo=allows_typo)
        if self.allows_house_number and is_house_number(word):
            # Any street matches; its house number is looked up afterwards.
            tags.add(STREET_TAG)
        # "bar" means the category rather than "barber", and "12" is not "120".
        is_complete = is_tag_term(word) or is_house_number(word)
        lexeme = f"{word}:*" if allows_prefix and not is_complete else word
        spellings = [*self.corrections.get(word, ()), *_EXPANSIONS_BY_ABBREVIATION.get(word, ())]
        return _join_or({lexeme, *spellings, *map(create_tag_lexeme, tags)})

    def build_for_compound(self, words: list[str]) -> str:
        joined = self.build_for_word("".join(words))
        if len(words) == 1:
            return joined
        return _join_or([joined, _join_and(map(self.build_for_word, words))])


def build_text_query(text: str, corrections: Mapping[str, set[str]]) -> TextQuery:
    """text must hold at least one word. corrections maps a word to further spellings of it."""
    compounds = split_compounds(text)
    has_street_word = not all(is_house_number(words[0]) for words in compounds)
    all_words = split_words(text)
    last_word = all_words[-1]
    long_words = {word for word in all_words if len(word) >= MIN_INNER_PREFIX_LENGTH}
    word_builder = _ExpressionBuilder(corrections, has_street_word, prefix_words=())
    last_prefix_builder = _ExpressionBuilder(corrections, has_street_word, long_words & {last_word})
    prefix_builder = _ExpressionBuilder(corrections, has_street_word, long_words | {last_word})
    prefixes = [prefix_builder.build_for_compound(words) for words in compounds]

    # The text as a whole can be a term of several words, or a name that is spaced differently.
    joined_text = remove_separators(text)
    whole_text = word_builder.build_for_word(joined_text)
    is_term = is_tag_term(joined_text)
    full_name = whole_text if is_term else create_full_name_lexeme(text)
    whole_prefix = whole_text if is_term else _join_or([whole_text, f"{full_name}:*"])
    is_location = _join_or(map(create_tag_lexeme, (STREET_TAG, POSTAL_CODE_TAG)))
    return TextQuery(
        full_location_name=_join_and([create_full_name_lexeme(text), is_location]),
        full_name=full_name,
        all_words=_join_or(
            [whole_text, _join_and(map(word_builder.build_for_compound, compounds))]
        ),
        last_prefix=_join_or(
            [whole_prefix, _join_and(map(last_prefix_builder.build_for_compound, compounds))]
        ),
        all_prefixes=_join_or([whole_prefix, _join_and(prefixes)]),
        any_prefix=_join_or([whole_prefix, *prefixes]),
    )
