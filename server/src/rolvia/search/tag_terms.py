"""The terms, in English, Dutch, French and German, that find a kind of place."""

from collections import defaultdict

from rapidfuzz.distance import OSA

from rolvia.search.lexemes import remove_separators

MIN_PREFIX_LENGTH = 4

# A tag is a category's key or a place's function type. A category's terms include its labels in
# the app's src/i18n/*/categories.ts, which e2e/languages.spec.ts checks.
_TERMS_BY_TAG = {
    "restaurant": "restaurant, restaurants, resto, eethuis, gaststätte",
    "bar": "bar, bars, café, cafés, pub, kroeg, kneipe, bar or café, bar of café, bar ou café, "
    "bar oder café",
    "museum": "museum, museums, musea, musée, musées, museen",
    "toilet": "toilet, toilets, wc, restroom, public toilet, toiletten, openbaar toilet, "
    "toilette, toilettes, toilettes publiques, öffentliche toilette",
    "shop": "shop, shops, store, winkel, winkels, magasin, magasins, geschäft, geschäfte, laden",
    "parking": "parking, parkings, car park, parking bay, parkeren, parkeerplaats, stationnement, "
    "parkplatz, place pmr, stellplatz, parkeervak",
    "hospital": "hospital, hospitals, ziekenhuis, hôpital, hôpitaux, krankenhaus",
    "pharmacy": "pharmacy, pharmacies, chemist, apotheek, apotheken, pharmacie, apotheke",
    "transit_stop": "public transport, public transport stop, stop, halte, openbaar vervoer, "
    "arrêt, transports en commun, haltestelle, bus- of tramhalte, arrêt de bus ou de tram",
    "station": "station, stations, train, metro, trein, gare, bahnhof, gare ou station",
    "bench": "bench, benches, zitbank, bankje, banc, bancs, sitzbank",
    "company": "company, companies, office, bedrijf, kantoor, entreprise, unternehmen, firma",
    "obstacle": "obstacle, obstacles, obstakel, hindernis",
    "viewpoint": "viewpoint, viewpoints, uitzichtpunt, point de vue, aussichtspunkt",
    "food_shop": "food shop, groceries, voedingswinkel, alimentation, magasin d'alimentation, "
    "épicerie, lebensmittel, lebensmittelgeschäft",
    "hotel": "hotel, hotels, overnachting, hébergement, unterkunft",
    "bank": "bank, banks, banque, banques, bank or cash machine, atm, cash machine, geldautomaat, "
    "distributeur, bank of geldautomaat, banque ou distributeur, bank oder geldautomat, "
    "geldautomat, bancontact",
    "healthcare": "healthcare, care, doctor or care, zorg, soins, pflege, dokter of zorg, "
    "médecin ou soins, arzt oder pflege",
    "public_service": "public service, openbare dienst, overheid, service public, behörde, "
    "amt oder behörde",
    "culture": "culture, leisure, culture and leisure, cultuur, vrije tijd, loisirs, kultur, "
    "freizeit, cultuur en vrije tijd, culture et loisirs, kultur und freizeit",
    "sport": "sport, sports, sporthal, sporthalle",
    "park": "park, parks, parken, parc, parcs, park or playground, park of speeltuin, "
    "parc ou plaine de jeux, park oder spielplatz",
    "education": "school, schools, scholen, onderwijs, école, écoles, schule, schulen",
    "place_of_worship": "place of worship, church, gebedshuis, kerk, lieu de culte, église, "
    "gotteshaus, kirche",
    "bakery": "bakery, bakker, bakkerij, boulangerie, bäckerei",
    "bus_stop": "bus, bus stop, bushalte, arrêt de bus, bushaltestelle",
    "butcher": "butcher, slager, slagerij, beenhouwer, boucherie, metzgerei",
    "cinema": "cinema, bioscoop, kino",
    "dentist": "dentist, tandarts, dentiste, zahnarzt",
    "doctors": "doctor, dokter, huisarts, médecin, arzt",
    "hairdresser": "hairdresser, kapper, coiffeur, friseur",
    "library": "library, bibliotheek, bibliothèque, bibliothek",
    "playground": "playground, speeltuin, plaine de jeux, aire de jeux, spielplatz",
    "post_office": "post office, postkantoor, bureau de poste, postamt",
    "supermarket": "supermarket, supermarkt, supermarché",
    "theatre": "theatre, theater, schouwburg",
    "townhall": "town hall, gemeentehuis, stadhuis, maison communale, hôtel de ville, rathaus",
    "tram_stop": "tram, tram stop, tramhalte, arrêt de tram, straßenbahn",
}


def _index_tags_by_term() -> dict[str, set[str]]:
    tags_by_term = defaultdict(set)
    for tag, terms in _TERMS_BY_TAG.items():
        for term in terms.split(","):
            tags_by_term[remove_separators(term)].add(tag)
    return dict(tags_by_term)


_TAGS_BY_TERM = _index_tags_by_term()


def is_tag_term(word: str) -> bool:
    return word in _TAGS_BY_TERM


def find_tags(word: str, *, allows_prefix: bool, allows_typo: bool) -> set[str]:
    """Return the tags of the term equal to word, else of the terms that it begins or misspells."""
    if is_tag_term(word):
        return _TAGS_BY_TERM[word]
    if len(word) < MIN_PREFIX_LENGTH:
        return set()
    return {
        tag
        for term, tags in _TAGS_BY_TERM.items()
        if (allows_prefix and term.startswith(word))
        or (allows_typo and OSA.distance(word, term) == 1)
        for tag in tags
    }
