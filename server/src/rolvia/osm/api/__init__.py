"""The HTTP client of the OpenStreetMap API 0.6 and of its OAuth 2 server."""
