from rolvia.errors import ServiceUnavailableError


class FakeService:
    is_available = True

    def check_availability(self, code):
        if not self.is_available:
            raise ServiceUnavailableError(code, "is_available is False")


class FakeStorage(FakeService):
    def __init__(self):
        self.objects = {}

    def put_object(self, key, content, content_type):
        self.check_availability("storage_unavailable")
        self.objects[key] = content

    def get_object(self, key):
        self.check_availability("storage_unavailable")
        return self.objects.get(key)

    def delete_object(self, key):
        self.check_availability("storage_unavailable")
        self.objects.pop(key, None)


class FakeMailer(FakeService):
    def __init__(self):
        self.messages = []

    def send_message(self, message):
        self.check_availability("mail_unavailable")
        self.messages.append(message)


class FakeJobQueue(FakeService):
    def __init__(self):
        self.pending_jobs = []

    def enqueue_job(self, job, row_id):
        self.check_availability("broker_unavailable")
        self.pending_jobs.append((job, row_id))

    def run_pending_jobs(self, context):
        while self.pending_jobs:
            job, row_id = self.pending_jobs.pop(0)
            job.run(context, row_id)
