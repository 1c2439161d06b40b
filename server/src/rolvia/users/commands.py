"""The `rolvia` commands for accounts."""

from typing import Annotated

import typer
from sqlalchemy import update

from rolvia.database import create_database_engine
from rolvia.settings import DataSettings
from rolvia.users.credentials import normalize_email
from rolvia.users.models import User, UserRole


def grant_moderator(
    email: Annotated[str, typer.Argument(help="The e-mail address of an existing account.")],
) -> None:
    """Give an account the moderator role."""
    try:
        email = normalize_email(email)
    except ValueError as error:
        raise typer.BadParameter(str(error), param_hint="EMAIL") from None
    engine = create_database_engine(DataSettings().database_url)
    statement = update(User).where(User.email == email).values(role=UserRole.MODERATOR)
    with engine.begin() as connection:
        row_count = connection.execute(statement).rowcount
    engine.dispose()
    if row_count == 0:
        raise typer.BadParameter(f"{email} has no account", param_hint="EMAIL")
    typer.echo(f"{email} is now a moderator")
