"""Writes the production application's OpenAPI document to openapi.json."""

import json
from pathlib import Path

from app.main import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"

if __name__ == "__main__":
    OPENAPI_PATH.write_text(json.dumps(create_app().openapi(), indent=2) + "\n")
