from dev.storage import FileSystemStorage


def test_object_survives_a_restart(tmp_path):
    FileSystemStorage(tmp_path).put_object("photos/1.jpg", b"content", "image/jpeg")

    assert FileSystemStorage(tmp_path).get_object("photos/1.jpg") == b"content"


def test_delete_object_is_idempotent(tmp_path):
    storage = FileSystemStorage(tmp_path)
    storage.put_object("photos/1.jpg", b"content", "image/jpeg")

    storage.delete_object("photos/1.jpg")
    storage.delete_object("photos/1.jpg")

    assert storage.get_object("photos/1.jpg") is None
