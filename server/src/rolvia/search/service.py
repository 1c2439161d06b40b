from dataclasses import replace

from sqlalchemy.orm import Session

from rolvia.errors import InvalidInputError
from rolvia.geometry import Point
from rolvia.places.schemas import PlaceRecord
from rolvia.search.addresses import create_address_result, find_addresses_by_street_id
from rolvia.search.lexemes import split_words
from rolvia.search.models import Address, SearchResultType
from rolvia.search.query import build_text_query, is_house_number
from rolvia.search.ranking import MAX_RESULT_COUNT, Match, list_matches
from rolvia.search.schemas import SearchResult
from rolvia.search.typos import find_corrections, list_likely_typos

MIN_CHARACTER_COUNT = 2
MAX_CHARACTER_COUNT = 200


def _needs_typo_correction(matches: list[Match]) -> bool:
    """A misspelt word can be the prefix of another name, so prefixes must fill the result."""
    if len(matches) == MAX_RESULT_COUNT:
        return not any(match.is_name_match for match in matches)
    return not any(match.is_whole_word_match for match in matches)


def _needs_location_matches(matches: list[Match]) -> bool:
    """The places in a street are listed, but not those in a postal code or around a named place."""
    if not matches:
        return False
    best_match = matches[0]
    return not best_match.is_whole_word_match or best_match.entry.type is SearchResultType.ADDRESS


def _list_typo_matches(session: Session, text: str, proximity: Point | None) -> list[Match]:
    corrections = find_corrections(session, list_likely_typos(session, split_words(text)))
    return list_matches(session, build_text_query(text, corrections), proximity, requires_name=True)


def _list_fallback_matches(session: Session, text: str, proximity: Point | None) -> list[Match]:
    """The slowest search: any word can be a typo or a prefix, of a name or of a location."""
    query = build_text_query(text, find_corrections(session, split_words(text)))
    query = replace(query, last_prefix=query.all_prefixes)
    return list_matches(session, query, proximity, requires_name=False)


def _list_best_matches(session: Session, text: str, proximity: Point | None) -> list[Match]:
    """Return name matches, then typo matches if no name holds every word, then location matches."""
    words = split_words(text)
    # A house number leaves so few candidates that one query can rank names and locations together.
    has_house_number = len(words) > 1 and any(map(is_house_number, words))
    query = build_text_query(text, corrections={})
    name_matches = list_matches(session, query, proximity, requires_name=not has_house_number)

    matches = list(name_matches)
    if _needs_typo_correction(name_matches):
        matches += _list_typo_matches(session, text, proximity)
    is_full = len(matches) >= MAX_RESULT_COUNT
    if not is_full and not has_house_number and _needs_location_matches(name_matches):
        matches += list_matches(session, query, proximity, requires_name=False)
    if not matches:
        return _list_fallback_matches(session, text, proximity)
    matches_by_entry_id = {match.entry.id: match for match in matches}
    return list(matches_by_entry_id.values())[:MAX_RESULT_COUNT]


def _create_result(match: Match, address: Address | None) -> SearchResult:
    if address:
        return create_address_result(match.entry, address)
    result = SearchResult.model_validate(match.entry)
    if match.place:
        result.place = PlaceRecord.model_validate(match.place)
    return result


def search_text(session: Session, text: str, proximity: Point | None) -> list[SearchResult]:
    words = split_words(text)
    # Counted after transliteration, which can lengthen the text.
    character_count = sum(map(len, words))
    if character_count > MAX_CHARACTER_COUNT:
        detail = f"q must have at most {MAX_CHARACTER_COUNT} letters, got {character_count}"
        raise InvalidInputError("validation_error", detail, field="q")
    if character_count < MIN_CHARACTER_COUNT:
        return []

    matches = _list_best_matches(session, text, proximity)
    streets = [match.entry for match in matches if match.entry.type is SearchResultType.ADDRESS]
    addresses = find_addresses_by_street_id(session, streets, words)
    # Streets share names: prefer the given postal code, then the street that has the number.
    matches.sort(
        key=lambda match: (
            match.entry.postal_code not in words,
            not (match.is_name_match and match.entry.id in addresses),
        )
    )
    return [_create_result(match, addresses.get(match.entry.id)) for match in matches]
