import pytest
from hypothesis import given

from rolvia.osm.tags.descriptions import (
    parse_name,
    parse_postal_code,
    parse_wheelchair_tag,
    select_details,
)
from rolvia.places.categories import CategoryId
from tests.osm.extracts import parse_tags
from tests.osm.strategies import TAG_VALUES


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ("name=A brand=B operator=C", "A"),
        ("brand=B operator=C", "B"),
        ("operator=C", "C"),
        ("", ""),
    ],
)
def test_parse_name_falls_back_to_brand_and_operator(tags, expected):
    assert parse_name(parse_tags(tags)) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [("yes", "yes"), ("designated", "yes"), ("limited", "limited"), ("No", "no"), ("bad", None)],
)
def test_parse_wheelchair_tag_returns_expected_value(value, expected):
    assert parse_wheelchair_tag({"wheelchair": value}) == expected


@pytest.mark.parametrize(
    ("value", "expected"),
    [("1000", "1000"), ("B-9000", "9000"), ("1000;1020", "1000"), ("0999", None), ("69117", None)],
)
def test_parse_postal_code_accepts_only_belgian_codes(value, expected):
    assert parse_postal_code({"postal_code": value}, "postal_code") == expected


@given(text=TAG_VALUES)
def test_parse_postal_code_returns_none_or_belgian_code_for_any_text(text):
    code = parse_postal_code({"postal_code": text}, "postal_code")

    assert code is None or (code.isascii() and 1000 <= int(code) <= 9999)


@pytest.mark.parametrize(
    ("category_id", "category_keys"),
    [
        (CategoryId.MUSEUM, []),
        (CategoryId.TOILET, ["fee"]),
        (CategoryId.PARKING, ["maxheight"]),
        (CategoryId.BENCH, ["backrest"]),
    ],
)
def test_select_details_keeps_common_and_category_keys(category_id, category_keys):
    tags = parse_tags("wheelchair:description:nl=Bel fee=yes maxheight=2 backrest=no source=survey")

    assert list(select_details(tags, category_id)) == ["wheelchair:description:nl", *category_keys]
