"""Shows, grants or revokes the subscription of one install, and prints its entitlement as JSON."""

import argparse
import sys
from collections.abc import Sequence
from datetime import date
from typing import get_args
from uuid import UUID

from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from app.allowance import Allowance
from app.clock import get_today
from app.database import create_database_engine
from app.models import Plan
from app.settings import Settings
from app.subscriptions import grant_subscription, revoke_subscription


def parse_arguments(argv: Sequence[str] | None) -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m app.cli", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    show_parser = commands.add_parser("show", help="print the entitlement")
    grant_parser = commands.add_parser("grant", help="start, renew or change a subscription")
    revoke_parser = commands.add_parser("revoke", help="end a subscription immediately")
    for command_parser in (show_parser, grant_parser, revoke_parser):
        command_parser.add_argument("install_id", type=UUID, help="shown in the app's Settings")
    grant_parser.add_argument("--plan", choices=get_args(Plan), required=True)
    grant_parser.add_argument(
        "--expiry-date", type=date.fromisoformat, metavar="YYYY-MM-DD", help="the first day without access"
    )
    return parser.parse_args(argv)


def run_command(session: Session, arguments: argparse.Namespace, today: date) -> None:
    if arguments.command == "grant":
        if arguments.expiry_date and arguments.expiry_date <= today:
            sys.exit(f"--expiry-date={arguments.expiry_date} must be after today={today}")
        grant_subscription(session, arguments.install_id, arguments.plan, today, arguments.expiry_date)
    elif arguments.command == "revoke":
        was_active = revoke_subscription(session, arguments.install_id, today)
        if not was_active:
            sys.exit(f"install_id={arguments.install_id} has no active subscription")


def main(argv: Sequence[str] | None = None) -> None:
    arguments = parse_arguments(argv)
    settings = Settings()
    today = get_today()
    engine = create_database_engine(settings.database_url)
    try:
        with Session(engine) as session:
            run_command(session, arguments, today)
            entitlement = Allowance(session, arguments.install_id, settings.advanced_limit, today).get_entitlement()
    except OperationalError as error:
        sys.exit(f"Cannot connect to DATABASE_URL={engine.url}: {error.orig}")
    finally:
        engine.dispose()
    print(entitlement.model_dump_json(by_alias=True))


if __name__ == "__main__":
    main()
