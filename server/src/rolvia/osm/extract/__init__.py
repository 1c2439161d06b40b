"""Reads places, addresses and postal codes from an extract, without a database."""
