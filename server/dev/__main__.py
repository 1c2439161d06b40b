"""`python -m dev`: the API with its development services."""

try:
    import typer

    from dev.server import run_server
except ModuleNotFoundError as error:
    raise SystemExit(
        f"The server's package {error.name} is missing: run `poetry -P server install`."
    ) from None

app = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
app.command()(run_server)
app()
