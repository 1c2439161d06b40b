"""PostgreSQL advisory locks, which last until the transaction of session ends."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def try_acquire_lock(session: Session, name: str) -> bool:
    lock_key = func.hashtextextended(name, 0)
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(lock_key))))


def acquire_lock(session: Session, name: str) -> None:
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(name, 0))))
