"""Conventions that apply to the values of many keys."""

from collections.abc import Iterable, Mapping

Tags = Mapping[str, str]

_BOOLEANS = {"yes": True, "designated": True, "no": False}
_NON_WILDCARD_VALUES = ("", "no", "vacant", "closed")
_PRIVATE_ACCESS_VALUES = ("private", "no")


def get_primary_value(tags: Tags, key: str) -> str:
    """Return `a` of the value `a;b`, or "" when key is absent."""
    return tags.get(key, "").partition(";")[0].strip()


def get_first_text(tags: Tags, keys: Iterable[str]) -> str | None:
    """Return the value of the first of keys that is not blank."""
    for key in keys:
        if key in tags and (text := tags[key].strip()):
            return text
    return None


def parse_boolean(text: str | None) -> bool | None:
    return _BOOLEANS.get((text or "").strip().lower())


def matches_wildcard(value: str) -> bool:
    return value not in _NON_WILDCARD_VALUES


def is_private(tags: Tags) -> bool:
    return tags.get("access") in _PRIVATE_ACCESS_VALUES
