from io import BytesIO
from uuid import uuid4

from PIL import Image

from rolvia.photos.models import Photo, PhotoTag
from rolvia.photos.objects import build_image_key, build_thumbnail_key
from rolvia.photos.service import publish_photo_change
from rolvia.reports.models import Report, ReportReason
from rolvia.reports.service import publish_report_change


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


SMALL_JPEG = encode_image(Image.new("RGB", (40, 30), "red"))


def create_photo(session, storage, place, user, **overrides):
    photo_id = overrides.pop("id", uuid4())
    defaults = {"object_key": build_image_key(photo_id), "tag": PhotoTag.ENTRANCE}
    photo = Photo(
        id=photo_id, place_id=place.id, user_id=user.id, width=40, height=30, **defaults | overrides
    )
    storage.objects[photo.object_key] = storage.objects[build_thumbnail_key(photo_id)] = SMALL_JPEG
    session.add(photo)
    publish_photo_change(session, place.id)
    session.commit()
    return photo


def create_report(session, place, user, **overrides):
    defaults = {"id": uuid4(), "reason": ReportReason.OTHER}
    report = Report(place_id=place.id, user_id=user.id, **defaults | overrides)
    session.add(report)
    publish_report_change(session, place.id)
    session.commit()
    return report
