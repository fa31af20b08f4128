"""Creates, migrates and drops the development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, Engine, make_url, text

from app.database import create_database_engine
from app.settings import Settings

PYPROJECT_PATH = Path(__file__).parents[1] / "pyproject.toml"


@contextmanager
def connect_to_maintenance_database(engine: Engine) -> Iterator[Connection]:
    maintenance_engine = create_database_engine(engine.url.set(database="postgres"))
    try:
        with maintenance_engine.connect() as connection:
            yield connection.execution_options(isolation_level="AUTOCOMMIT")
    finally:
        maintenance_engine.dispose()


def quote_database_name(engine: Engine) -> str:
    return engine.dialect.identifier_preparer.quote_identifier(engine.url.database or "")


def create_database_if_missing(engine: Engine) -> None:
    with connect_to_maintenance_database(engine) as connection:
        query = text("SELECT true FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": engine.url.database}):
            connection.exec_driver_sql(f"CREATE DATABASE {quote_database_name(engine)}")


def drop_database(engine: Engine) -> None:
    engine.dispose()
    with connect_to_maintenance_database(engine) as connection:
        connection.exec_driver_sql(f"DROP DATABASE {quote_database_name(engine)} WITH (FORCE)")


def create_alembic_config(connection: Connection) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"connection": connection})


def migrate_database(engine: Engine) -> None:
    with engine.begin() as connection:
        command.upgrade(create_alembic_config(connection), "head")


@contextmanager
def create_temporary_database() -> Iterator[Engine]:
    """Yield a new, migrated database on the PostgreSQL server of DATABASE_URL, and drop it afterwards."""
    engine = create_database_engine(make_url(Settings().database_url).set(database=f"callslate_test_{uuid4().hex}"))
    create_database_if_missing(engine)
    try:
        migrate_database(engine)
        yield engine
    finally:
        drop_database(engine)
