"""Field annotations that the request schemas of all contributions share."""

from pydantic import AfterValidator

EmptyAsNone = AfterValidator(lambda text: text or None)
