from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

# One IPv6 subscriber controls every address of a /64 network.
IPV6_PREFIX_LENGTH = 64


def normalize_client_ip(host: str) -> str:
    """Return the /64 network of an IPv6 host, and any other host unchanged."""
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


async def get_client_ip(request: Request) -> str:
    # Behind a proxy listed in FORWARDED_ALLOW_IPS, uvicorn takes the host from X-Forwarded-For.
    return normalize_client_ip(request.client.host) if request.client else ""


ClientIp = Annotated[str, Depends(get_client_ip)]
