from datetime import datetime
from uuid import UUID

from rolvia.photos.models import PhotoTag
from rolvia.schemas import ApiModel


class PhotoSummary(ApiModel):
    id: UUID
    tag: PhotoTag
    width: int
    height: int
    created_at: datetime
