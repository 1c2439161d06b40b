"""The requests that the account tests share."""

import re
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from tests.auth.fixtures import PASSWORD, build_bearer_headers

EMAIL = "user@example.org"
NEW_PASSWORD = "a different password"
PROFILE = {
    "mobilityType": "pram",
    "chairWidthCm": 62,
    "maxStepCm": 8,
    "parkWidthCm": 350,
    "parkLengthCm": 500,
}


def sign_up(client, email=EMAIL, password=PASSWORD, **fields):
    return client.post("/auth/signup", json={"email": email, "password": password, **fields})


def log_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_user_profile(client, tokens):
    return client.get("/me", headers=build_bearer_headers(tokens["accessToken"]))


def request_reset_code(client, email=EMAIL, **fields):
    """Post /auth/forgot and run the job that it enqueues."""
    response = client.post("/auth/forgot", json={"email": email, **fields})
    context = client.app.state.context
    context.services.job_queue.run_pending_jobs(context)
    return response


def parse_reset_code(message):
    return re.search(r"\d{8}", message.get_content()).group()


def receive_reset_code(client, email=EMAIL):
    request_reset_code(client, email)
    return parse_reset_code(client.app.state.context.services.mailer.messages[-1])


def reset_password(client, code, email=EMAIL, password=NEW_PASSWORD):
    return client.post("/auth/reset", json={"email": email, "code": code, "password": password})


def get_error(response):
    return response.status_code, response.json()["code"]


def run_in_parallel(function, call_count):
    barrier = Barrier(call_count)

    def call_function(_index):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(call_count) as executor:
        return list(executor.map(call_function, range(call_count)))
