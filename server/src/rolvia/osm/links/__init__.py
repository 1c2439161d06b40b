"""Links between Rolvia accounts and OpenStreetMap accounts."""
