"""Creates and migrates the development database, then serves the development application."""

import shutil
import sys

import uvicorn
from pydantic import Field
from sqlalchemy.exc import DBAPIError

from app.database import create_database_engine
from app.settings import Settings
from dev.database import create_database_if_missing, migrate_database
from dev.main import create_dev_app


class DevSettings(Settings):
    host: str = "127.0.0.1"
    # The app's development entry reads the same variable to find the server.
    port: int = Field(default=8000, validation_alias="EXPO_PUBLIC_SERVER_PORT")


def prepare_database(database_url: str) -> None:
    engine = create_database_engine(database_url)
    try:
        create_database_if_missing(engine)
        migrate_database(engine)
    except DBAPIError as error:
        sys.exit(
            f"The server did not start, because it cannot prepare the database {engine.url}:\n{error.orig}\n"
            "Start PostgreSQL, or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/callslate with a role that "
            "may create databases. The app works without the server, apart from Advanced mode and subscriptions."
        )
    finally:
        engine.dispose()


def main() -> None:
    settings = DevSettings()
    prepare_database(settings.database_url)
    if shutil.which("tesseract") is None:
        print("tesseract is not on PATH, so scans will fail. Install Tesseract 5 with English data.", file=sys.stderr)
    uvicorn.run(create_dev_app(settings), host=settings.host, port=settings.port)


if __name__ == "__main__":
    main()
