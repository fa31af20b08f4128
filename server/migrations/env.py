"""Runs migrations on the connection that the caller supplies, or else on DATABASE_URL."""

from alembic import context
from sqlalchemy import Connection

from app.database import create_database_engine
from app.models import Base
from app.settings import Settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


if supplied_connection := context.config.attributes.get("connection"):
    run_migrations(supplied_connection)
else:
    with create_database_engine(Settings().database_url).connect() as new_connection:
        run_migrations(new_connection)
