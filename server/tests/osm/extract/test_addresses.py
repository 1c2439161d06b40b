import pytest

from dev.extract_builder import ORIGIN, convert_offset
from rolvia.osm.extract import reader
from tests.osm.extracts import CAFE, create_square

STREET_NAMES = {"name": "Hoogstraat - Rue Haute", "name:fr": "Rue Haute", "name:nl": "Hoogstraat"}
LOCALIZED_STREET_NAMES = {"fr": "Rue Haute", "nl": "Hoogstraat"}
STREET_RELATION = STREET_NAMES | {
    "type": "associatedStreet",
    "addr:postcode": "1020",
    "addr:city": "Laken",
}
MUNICIPALITY = {"boundary": "administrative", "admin_level": "8", "name": "Gent", "name:fr": "Gand"}


def create_address_tags(house_number):
    return {"addr:street": STREET_NAMES["name"], "addr:housenumber": house_number}


def add_boundary(builder, tags, radius_m=200):
    way_id = builder.add_way(create_square(radius_m), {})
    builder.add_relation([("w", way_id, "outer")], {"type": "boundary"} | tags)


def add_postal_boundary(builder, code, radius_m=200):
    add_boundary(builder, {"boundary": "postal_code", "postal_code": code}, radius_m)


def test_place_prefers_own_address_to_building_address(builder, read_place):
    builder.add_node((0, 0), CAFE | create_address_tags("12A"))
    builder.add_way(create_square(10), {"building": "yes"} | create_address_tags("12-14"))

    assert read_place().address.house_number == "12A"


def test_place_prefers_building_address_to_address_node(builder, read_place):
    builder.add_node((8, 8), CAFE)
    builder.add_node((8, 9), create_address_tags("1"))
    builder.add_way(create_square(10), {"building": "yes"} | create_address_tags("12;14"))

    assert read_place().address.house_number == "12;14"


def test_place_prefers_address_node_on_its_building_to_nearer_one(builder, read_place):
    builder.add_node((38, 0), CAFE)
    builder.add_node((42, 0), create_address_tags("1"))
    builder.add_node((40, 40), create_address_tags("2"))
    builder.add_node((-30, 0), create_address_tags("3"))
    builder.add_way(create_square(40), {"building": "yes"})

    assert read_place().address.house_number == "2"


@pytest.mark.parametrize("batch_size", [1, 100])
def test_place_outside_buildings_takes_nearest_address(
    builder, read_place, monkeypatch, batch_size
):
    monkeypatch.setattr(reader, "BATCH_SIZE", batch_size)
    builder.add_node((0, 0), CAFE)
    builder.add_node((0, 25), create_address_tags("1"))
    builder.add_node((22, 0), create_address_tags("2"))
    builder.add_node((0, -26), create_address_tags("3"))

    assert read_place().address.house_number == "2"


@pytest.mark.parametrize(
    ("offset", "expected"), [((29, 0), True), ((0, 29), True), ((31, 0), False), ((0, 31), False)]
)
def test_place_takes_address_only_within_30_m(builder, read_place, offset, expected):
    builder.add_node((0, 0), CAFE)
    builder.add_node(offset, create_address_tags("1"))

    assert (read_place().address is not None) is expected


def test_address_accepts_addr_place_as_street(builder, read_place):
    builder.add_node((0, 0), CAFE | {"addr:place": "Begijnhof", "addr:housenumber": "3"})

    assert read_place().address.street_name == "Begijnhof"


def test_address_is_translated_through_street_of_same_name(builder, read_place):
    builder.add_node((0, 0), CAFE | create_address_tags("1"))
    builder.add_way([(0, 10), (50, 10)], {"highway": "residential"} | STREET_NAMES)

    assert read_place().address.localized_street_names == LOCALIZED_STREET_NAMES


def test_address_without_street_takes_names_of_its_relation(builder, read_place):
    node_id = builder.add_node((0, 0), CAFE | {"addr:housenumber": "1"})
    builder.add_relation([("n", node_id, "house")], STREET_RELATION)

    assert read_place().address.localized_street_names == LOCALIZED_STREET_NAMES


def test_place_prefers_own_locality_to_relation(builder, read_place):
    builder.add_node((0, 0), CAFE | {"addr:postcode": "1120", "addr:city": "Heembeek"})
    node_id = builder.add_node((5, 0), create_address_tags("1"))
    builder.add_relation([("n", node_id, "house")], STREET_RELATION)

    assert read_place().locality == ("1120", "Heembeek")


def test_place_prefers_relation_of_its_address_to_boundaries(builder, read_place):
    builder.add_node((0, 0), CAFE)
    node_id = builder.add_node((5, 0), create_address_tags("1"))
    builder.add_relation([("n", node_id, "house")], STREET_RELATION)
    add_postal_boundary(builder, "9000")
    add_boundary(builder, MUNICIPALITY)

    assert read_place().locality == ("1020", "Laken")


def test_place_without_address_takes_smallest_boundaries(builder, read_place):
    builder.add_node((0, 0), CAFE)
    add_postal_boundary(builder, "9099", radius_m=20)
    add_postal_boundary(builder, "9000")
    add_boundary(builder, MUNICIPALITY)
    add_boundary(builder, MUNICIPALITY | {"admin_level": "9", "name": "Ledeberg"}, radius_m=30)

    place = read_place()

    assert (place.locality, place.localized_cities) == (("9099", "Gent"), {"fr": "Gand"})


def test_streets_and_squares_get_records_without_house_number(builder, read_contents):
    builder.add_way([(0, 0), (50, 0)], {"highway": "residential", "name": "Veldstraat"})
    builder.add_way(create_square(20), {"place": "square", "name": "Korenmarkt"})
    builder.add_way([(0, 5), (9, 5)], {"highway": "platform", "name": "Perron 1"})

    records = read_contents().addresses

    assert [(record.street_name, record.house_number) for record in records] == [
        ("Veldstraat", None),
        ("Korenmarkt", None),
    ]


def test_postal_code_is_centred_on_median_address_inside_its_boundary(builder, read_contents):
    builder.add_node((150, 150), create_address_tags("1"))
    add_postal_boundary(builder, "9000")

    [record] = read_contents().postal_codes

    assert (record.lat, record.lng) == pytest.approx(convert_offset((150, 150)), abs=1e-6)


def test_postal_code_with_median_outside_is_centred_inside_its_boundary(builder, read_contents):
    builder.add_node((5000, 5000), create_address_tags("1") | {"addr:postcode": "9000"})
    add_postal_boundary(builder, "9000")
    add_boundary(builder, MUNICIPALITY)

    [record] = read_contents().postal_codes

    assert (record.code, record.city) == ("9000", "Gent")
    assert (record.lat, record.lng) == pytest.approx(ORIGIN, abs=1e-6)


def test_postal_code_without_boundary_is_centred_on_median_address(builder, read_contents):
    for offset_m in (0, 10, 900):
        builder.add_node((offset_m, offset_m), create_address_tags("1") | {"addr:postcode": "9000"})

    [record] = read_contents().postal_codes

    assert (record.lat, record.lng) == pytest.approx(convert_offset((10, 10)), abs=1e-6)


def test_address_with_foreign_postal_code_is_kept_without_it(builder, read_contents):
    builder.add_node((0, 0), create_address_tags("1") | {"addr:postcode": "69117"})
    add_postal_boundary(builder, "69117")

    contents = read_contents()

    assert [address.postal_code for address in contents.addresses] == [None]
    assert contents.postal_codes == []
