"""The 24 categories. The categories table holds their labels and icons."""

from enum import IntEnum


class CategoryId(IntEnum):
    """A member's name, in lower case, is the category's key."""

    RESTAURANT = 1
    BAR = 2
    MUSEUM = 3
    TOILET = 4
    SHOP = 5
    PARKING = 6
    HOSPITAL = 7
    PHARMACY = 8
    TRANSIT_STOP = 9
    STATION = 10
    BENCH = 11
    COMPANY = 12
    OBSTACLE = 13
    VIEWPOINT = 14
    FOOD_SHOP = 15
    HOTEL = 16
    BANK = 17
    HEALTHCARE = 18
    PUBLIC_SERVICE = 19
    CULTURE = 20
    SPORT = 21
    PARK = 22
    EDUCATION = 23
    PLACE_OF_WORSHIP = 24

    @property
    def has_entrance(self) -> bool:
        return self not in _CATEGORIES_WITHOUT_ENTRANCE


_CATEGORIES_WITHOUT_ENTRANCE = frozenset(
    {
        CategoryId.PARKING,
        CategoryId.TRANSIT_STOP,
        CategoryId.BENCH,
        CategoryId.OBSTACLE,
        CategoryId.VIEWPOINT,
        CategoryId.PARK,
    }
)
