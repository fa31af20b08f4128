"""Grants and revokes subscriptions. No public route calls this module: it is for operators and store billing."""

from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.models import Plan, Subscription


def grant_subscription(
    session: Session, install_id: UUID, plan: Plan, today: date, expiry_date: date | None = None
) -> None:
    """Start, renew or change a subscription. An active one keeps its start date, and so its used allowance."""
    with session.begin():
        session.execute(
            insert(Subscription).values(install_id=install_id, plan=plan, start_date=today).on_conflict_do_nothing()
        )
        subscription = session.get_one(Subscription, install_id, with_for_update=True)
        if not subscription.is_active_on(today):
            subscription.start_date = today
        subscription.plan = plan
        subscription.expiry_date = expiry_date


def revoke_subscription(session: Session, install_id: UUID, today: date) -> bool:
    """End a subscription immediately. Return whether `install_id` had an active one."""
    with session.begin():
        subscription = session.get(Subscription, install_id, with_for_update=True)
        if subscription is None or not subscription.is_active_on(today):
            return False
        subscription.expiry_date = today
        return True
