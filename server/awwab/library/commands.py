import click
from flask.cli import with_appcontext

from awwab.library.catalogue import read_catalogue
from awwab.library.sources import replace_sources


@click.command("load-sources")
@with_appcontext
def load_sources() -> None:
    """Make the sources table equal to data/sources.generated.json."""
    records = read_catalogue()
    replace_sources(records)
    click.echo(f"Loaded {len(records)} sources")
