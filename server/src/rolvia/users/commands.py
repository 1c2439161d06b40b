"""The `rolvia` commands for accounts."""

from typing import Annotated

import typer
from sqlalchemy import update

from rolvia.command_support import exit_with_error, load_data_settings, open_migrated_database
from rolvia.users.credentials import normalize_email
from rolvia.users.models import User, UserRole


def grant_moderator(
    email: Annotated[str, typer.Argument(help="The e-mail address of an existing account.")],
) -> None:
    """Give an account the moderator role."""
    try:
        email = normalize_email(email)
    except ValueError as error:
        exit_with_error(f"EMAIL is not valid: {error}")
    statement = update(User).where(User.email == email).values(role=UserRole.MODERATOR)
    with (
        open_migrated_database(load_data_settings()) as session_factory,
        session_factory.begin() as session,
    ):
        user_id = session.scalar(statement.returning(User.id))
    if user_id is None:
        exit_with_error(f"{email} has no account")
    typer.echo(f"{email} is now a moderator")
