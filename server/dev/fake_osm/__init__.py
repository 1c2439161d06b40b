"""A loopback fake of the OpenStreetMap API and its OAuth server. Its state is in memory."""
