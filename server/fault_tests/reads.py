"""One request for each kind of read, within the sample district, where no contributor writes."""

import httpx

from dev.extract_builder import ORIGIN, convert_offset
from fault_tests.contributor import REQUEST_TIMEOUT_S
from rolvia.geometry import create_bbox_around
from rolvia.osm.merge.staging import create_place_id


def format_values(values):
    return ",".join(map(str, values))


PATHS_BY_READ = {
    "health": "/health",
    "map": f"/places?bbox={format_values(create_bbox_around(ORIGIN, 1000))}",
    "detail": f"/places/{create_place_id('node/1')}",
    "search": "/search?q=Taverna",
    "route": f"/route?mode=walk&chairWidthCm=70&maxStepCm=3&from={format_values(ORIGIN)}"
    f"&to={format_values(convert_offset((200, 200)))}",
}


def fetch_reads(deployment, timeout_s=REQUEST_TIMEOUT_S):
    """Return the response bodies of each API process, by the name of the read."""
    with httpx.Client(timeout=timeout_s) as client:
        return {
            name: [client.get(url + path).raise_for_status().json() for url in deployment.api_urls]
            for name, path in PATHS_BY_READ.items()
        }
