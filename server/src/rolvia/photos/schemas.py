from datetime import datetime
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field

from rolvia.photos.models import PhotoStatus, PhotoTag
from rolvia.schemas import ApiModel, RequestModel

# The limit of the whole multipart body. It admits a phone's photo that was not compressed.
MAX_UPLOAD_BYTES = 5_000_000


class PhotoSummary(ApiModel):
    id: UUID
    tag: PhotoTag
    width: int
    height: int
    created_at: datetime


class PhotoRead(PhotoSummary):
    place_id: UUID
    object_key: str
    status: PhotoStatus


class PhotoUpdate(RequestModel):
    tag: PhotoTag


class PhotoCreate(PhotoUpdate):
    id: UUID
    place_id: UUID
    file: UploadFile = Field(description="A JPEG, PNG or WebP image.")
