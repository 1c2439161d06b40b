from sqlalchemy import delete
from sqlalchemy.orm import Session, sessionmaker

from rolvia.auth.models import LoginSession, PasskeyChallenge, PasswordReset
from rolvia.columns import get_current_time
from rolvia.osm.models import OsmAuthorization, OsmTokenRevocation
from rolvia.rate_limits.models import RateLimitCounter

EXPIRING_MODELS = (
    LoginSession,
    OsmAuthorization,
    OsmTokenRevocation,
    PasskeyChallenge,
    PasswordReset,
    RateLimitCounter,
)


def delete_expired_rows(session_factory: sessionmaker[Session]) -> None:
    for model in EXPIRING_MODELS:
        # One transaction a table, so that no row lock is held while another table is scanned.
        with session_factory.begin() as session:
            session.execute(delete(model).where(model.expires_at <= get_current_time()))
