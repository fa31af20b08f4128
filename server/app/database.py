"""The connection to PostgreSQL."""

from sqlalchemy import URL, Engine, create_engine, make_url

DATABASE_TIMEOUT_SECONDS = 3


def create_database_engine(database_url: str | URL) -> Engine:
    """Return an engine that replaces dropped connections and fails quickly when PostgreSQL is unreachable."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": DATABASE_TIMEOUT_SECONDS, "tcp_user_timeout": DATABASE_TIMEOUT_SECONDS * 1000},
        pool_pre_ping=True,
        pool_timeout=DATABASE_TIMEOUT_SECONDS,
        hide_parameters=True,
    )
