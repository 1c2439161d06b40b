"""Merges the places of an extract into the database, and preserves what people entered."""
