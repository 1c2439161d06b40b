import pytest
from sqlalchemy import select, update

from rolvia.auth.models import LoginSession, PasskeyChallenge, PasswordReset
from rolvia.columns import get_current_time
from rolvia.jobs import run_sweep
from rolvia.rate_limits.models import RateLimitCounter
from tests.auth.requests import log_in, request_reset_code

MODELS = [LoginSession, PasskeyChallenge, PasswordReset, RateLimitCounter]


@pytest.mark.parametrize("expired_model", MODELS)
def test_sweep_deletes_only_expired_rows(client, session, context, user, expired_model):
    log_in(client, user.email)
    request_reset_code(client, user.email)
    client.post("/auth/passkey/options")
    session.execute(update(expired_model).values(expires_at=get_current_time()))

    run_sweep(context)

    assert [model for model in MODELS if session.scalar(select(model)) is None] == [expired_model]
