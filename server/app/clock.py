from datetime import UTC, date, datetime


def get_today() -> date:
    """Return the date in UTC, so that replicas in every region agree on allowance periods."""
    return datetime.now(UTC).date()
