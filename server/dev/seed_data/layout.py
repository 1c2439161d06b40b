"""The streets and areas of the seed data. Offsets are metres east and north of the centre."""

from collections.abc import Mapping, Sequence
from typing import NamedTuple

from dev.extract_builder import Offset


class Way(NamedTuple):
    # "French - Dutch", or "" for an unnamed way.
    name: str
    tags: Mapping[str, str]
    offsets: Sequence[Offset]

    def get_all_tags(self) -> dict[str, str]:
        if not self.name:
            return dict(self.tags)
        french_name, dutch_name = self.name.split(" - ")
        return {**self.tags, "name": self.name, "name:fr": french_name, "name:nl": dutch_name}


MAIN_ROAD = {"highway": "secondary", "sidewalk": "separate", "surface": "asphalt"}
STREET = {"highway": "residential", "sidewalk": "separate", "surface": "asphalt"}
LANE = {"highway": "pedestrian", "surface": "paving_stones"}
COBBLED_LANE = {"highway": "pedestrian", "surface": "sett"}
FOOTWAY = {"highway": "footway", "surface": "paving_stones"}
PARK_PATH = {"highway": "footway", "surface": "compacted"}
STEPS = {"highway": "steps", "step_count": "24"}

# fmt: off
# Roads meet where they share an offset. They get sidewalks, and crossings at each junction.
ROADS = [
    Way("Boulevard des Hérons - Reigerslaan", MAIN_ROAD,
        [(-350, -370), (-255, -280), (-175, -170), (-80, -55), (-50, 75), (-20, 215), (-25, 320),
         (-60, 430)]),
    Way("Avenue des Tilleuls - Lindenlaan", MAIN_ROAD,
        [(-460, -30), (-345, -5), (-235, -15), (-80, -55), (55, -80), (120, -115), (170, -175),
         (280, -240), (370, -330)]),
    Way("Rue de l'Exemple - Voorbeeldstraat", STREET,
        [(-50, 75), (10, 90), (80, 90), (130, 115), (175, 165)]),
    Way("Rue des Relieurs - Boekbindersstraat", STREET,
        [(175, 165), (215, 250), (285, 315), (330, 400)]),
    Way("Rue du Verger - Boomgaardstraat", STREET,
        [(-50, 75), (-125, 100), (-190, 150), (-285, 255), (-400, 330)]),
    Way("Rue des Lanternes - Lantaarnstraat", STREET,
        [(80, 90), (95, 5), (55, -80), (10, -145), (-10, -225), (15, -335), (10, -440)]),
    Way("Rue du Cadran - Wijzerplaatstraat", STREET,
        [(95, 5), (165, -5), (235, 10), (340, 50), (450, 60)]),
    Way("Rue des Cartographes - Kaartmakersstraat", STREET,
        [(-235, -15), (-228, 75), (-190, 150), (-110, 200), (-20, 215), (85, 210), (175, 165),
         (222, 95), (235, 10)]),
    Way("Rue des Vanniers - Mandenmakersstraat", STREET,
        [(235, 10), (222, -90), (170, -175), (85, -220), (-10, -225), (-100, -215), (-175, -170),
         (-222, -100), (-235, -15)]),
    Way("Avenue des Martinets - Gierzwaluwlaan", STREET,
        [(-460, -30), (-455, 160), (-400, 330), (-240, 410), (-60, 430), (140, 440), (330, 400),
         (425, 245), (450, 60)]),
    Way("Quai des Roseaux - Rietkaai", STREET,
        [(450, 60), (440, -150), (370, -330), (200, -420), (10, -440), (-190, -435), (-350, -370),
         (-435, -215), (-460, -30)]),
]

# An end that lies on a road joins its sidewalk. Paths meet where they share an offset.
PATHS = [
    Way("Passage du Carillon - Beiaarddoorgang", LANE,
        [(-65, 10), (-30, 4), (0, 0), (42, -4), (84, -18)]),
    Way("Ruelle des Gaufres - Wafelsteeg", LANE,
        [(-15, -67), (-5, -30), (0, 0), (8, 36), (22, 90)]),
    Way("Rue du Houblon Doré - Gouden Hopstraat", COBBLED_LANE,
        [(-68, -3), (-130, 25), (-180, 30), (-231, 42)]),
    Way("Ruelle du Chat - Kattensteeg", LANE, [(-150, -37), (-130, 25), (-105, 93)]),
    Way("Rue des Dentellières - Kantwerkstersstraat", LANE,
        [(45, 90), (50, 150), (35, 212)]),
    Way("Passage des Plumes - Verendoorgang", LANE,
        [(-35, 145), (50, 150), (100, 165), (125, 190)]),
    Way("Ruelle du Miel - Honingsteeg", LANE, [(-150, 119), (-100, 150), (-33, 155)]),
    Way("Rue des Épices - Specerijenstraat", LANE, [(87, 50), (155, 60), (226, 68)]),
    Way("Rue du Sablier - Zandloperstraat", LANE, [(100, -104), (145, -60), (155, -4)]),
    Way("Rue des Tonneliers - Kuipersstraat", COBBLED_LANE,
        [(-125, -110), (-60, -135), (3, -172)]),
    Way("Ruelle des Moineaux - Mussensteeg", LANE, [(-35, -63), (-60, -135), (-65, -219)]),
    Way("Passage du Cuivre - Koperdoorgang", {**LANE, "width": "0.7"},
        [(27, -120), (80, -160), (110, -207)]),
    Way("Impasse des Imprimeurs - Drukkersgang", COBBLED_LANE,
        [(197, 212), (245, 200), (285, 205), (320, 225)]),
    Way("Rue des Glycines - Blauweregenstraat", LANE,
        [(-24, 300), (70, 320), (160, 305), (240, 273)]),
    Way("Montée des Alouettes - Leeuwerikenhelling", {**LANE, "incline": "9%"},
        [(60, 211), (70, 320), (100, 438)]),
    Way("Rue des Potiers - Pottenbakkersstraat", LANE, [(-130, 188), (-165, 295), (-170, 418)]),
    Way("Rue du Colombier - Duiventilstraat", LANE, [(-255, 222), (-165, 295), (-33, 345)]),
    Way("Rue des Horlogers - Uurwerkmakersstraat", LANE,
        [(226, -60), (320, -85), (442, -100)]),
    Way("Rue de la Boussole - Kompasstraat", LANE, [(315, 40), (320, -85), (260, -228)]),
    Way("Rue des Bateliers - Schippersstraat", LANE,
        [(-215, -225), (-310, -160), (-448, -120)]),
    Way("Rue du Lavoir Bleu - Blauwe Wasplaatsstraat", LANE,
        [(-320, -7), (-310, -160), (-390, -297)]),
    Way("Chemin du Moulin - Molenweg", LANE, [(345, 375), (400, 410), (450, 460)]),
    # The park.
    Way("", PARK_PATH, [(-229, 60), (-290, 70), (-345, 50), (-410, 75), (-457, 85)]),
    Way("", PARK_PATH, [(-350, -6), (-345, 50)]),
    Way("", PARK_PATH,
        [(-290, 70), (-275, 140), (-315, 205), (-385, 200), (-420, 140), (-410, 75)]),
    Way("", PARK_PATH, [(-315, 205), (-275, 244)]),
    # Steps are the only way on foot to the bay in this courtyard.
    Way("Escalier de la Cour Haute - Hogehoftrap", STEPS, [(-85, -217), (-92, -280)]),
    Way("Cour Haute - Hoge Hof", FOOTWAY, [(-92, -280), (-96, -315)]),
    Way("", {"highway": "service", "foot": "no", "bicycle": "no"}, [(-96, -315), (-110, -437)]),
    # Steps are the only way to the places on this terrace.
    Way("Escalier du Belvédère - Belvedèretrap", STEPS, [(125, -199), (150, -280)]),
    Way("Terrasse du Belvédère - Belvedèreterras", LANE, [(150, -280), (175, -315), (215, -325)]),
]

SQUARE = Way(
    "Place du Carillon - Beiaardplein", {**LANE, "area": "yes", "place": "square"},
    [(-30, 4), (-22, 40), (8, 36), (48, 30), (42, -4), (32, -36), (-5, -30), (-36, -24), (-30, 4)],
)
PARK = Way(
    "Parc des Saules - Wilgenpark", {"leisure": "park", "wheelchair": "yes"},
    [(-248, 0), (-241, 78), (-207, 149), (-294, 244), (-393, 308), (-441, 158), (-446, -13),
     (-346, 9), (-248, 0)],
)
POND = Way(
    "Étang des Saules - Wilgenvijver", {"natural": "water", "water": "pond"},
    [(-312, 95), (-299, 120), (-302, 148), (-322, 178), (-350, 186), (-377, 176), (-394, 148),
     (-390, 122), (-368, 112), (-355, 92), (-334, 85), (-312, 95)],
)
BOUNDARY_OFFSETS = [(-520, -520), (520, -520), (520, 520), (-520, 520), (-520, -520)]
# fmt: on

BOUNDARIES = [
    Way("", {"boundary": "postal_code", "postal_code": "1000"}, BOUNDARY_OFFSETS),
    Way(
        "Bruxelles - Brussel", {"boundary": "administrative", "admin_level": "8"}, BOUNDARY_OFFSETS
    ),
]

LOWERED_KERB = {"barrier": "kerb", "kerb": "lowered"}
# The kerbs of all crossings at a junction. Those of other junctions are lowered.
KERB_TAGS_BY_JUNCTION: Mapping[Offset, Mapping[str, str]] = {
    (-80, -55): {"barrier": "kerb", "kerb": "flush"},
    (175, 165): {"barrier": "kerb"},
    (-190, 150): {"barrier": "kerb"},
    (235, 10): {"barrier": "kerb", "kerb": "raised", "kerb:height": "0.12"},
    (-350, -370): {"barrier": "kerb", "kerb": "raised"},
}
