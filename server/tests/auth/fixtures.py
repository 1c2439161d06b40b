"""Fixtures for signed-in users."""
