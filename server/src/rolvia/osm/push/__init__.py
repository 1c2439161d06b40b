"""Writes the measurements of linked contributors to OpenStreetMap."""
