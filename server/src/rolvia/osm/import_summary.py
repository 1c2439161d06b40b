"""What an import wrote and skipped."""

from collections.abc import Mapping
from dataclasses import dataclass

from rolvia.osm.tags.categories import SkipReason


@dataclass(frozen=True)
class ImportSummary:
    place_count: int
    inserted_count: int
    updated_count: int
    reopened_count: int
    closed_count: int
    new_measurement_count: int
    address_count: int
    postal_code_count: int
    skipped_counts: Mapping[SkipReason, int]


def format_summary(summary: ImportSummary) -> str:
    rows = [
        ("Places", summary.place_count),
        ("  new", summary.inserted_count),
        ("  updated", summary.updated_count),
        ("  reopened", summary.reopened_count),
        ("Closed places", summary.closed_count),
        ("New measurements", summary.new_measurement_count),
        ("Addresses", summary.address_count),
        ("Postal codes", summary.postal_code_count),
        ("Skipped places", sum(summary.skipped_counts.values())),
        *((f"  {reason}", summary.skipped_counts.get(reason, 0)) for reason in SkipReason),
    ]
    return "\n".join(f"{label:<36}{count:>10,}" for label, count in rows)
