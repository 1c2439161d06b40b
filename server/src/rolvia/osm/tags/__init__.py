"""The meaning of OSM tags, as tables and pure functions."""
