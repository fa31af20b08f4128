"""The monthly allowance of Advanced extractions.

Nothing is reserved in advance, so a server that dies during an extraction leaves nothing to refund. One conditional
statement counts a success, so concurrent requests on any number of servers cannot exceed the limit.
"""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from app.errors import ApiError
from app.models import PeriodUsage, Subscription
from app.periods import get_current_period
from app.schemas import Entitlement


class AllowanceUsedError(ApiError):
    def __init__(self, entitlement: Entitlement) -> None:
        message = f"All {entitlement.advanced_limit} extractions are used until {entitlement.reset_date}"
        super().__init__("allowance_used", message, {"resetDate": entitlement.reset_date})


def validate_entitlement(entitlement: Entitlement) -> None:
    if not entitlement.active:
        raise ApiError("subscription_required", "Advanced extraction requires an active subscription")
    if entitlement.advanced_used >= entitlement.advanced_limit:
        raise AllowanceUsedError(entitlement)


@dataclass(frozen=True)
class Allowance:
    """One install's allowance. Each method is one transaction, and holds no connection after it returns."""

    session: Session
    install_id: UUID
    limit: int
    today: date

    def get_entitlement(self) -> Entitlement:
        with self.session.begin():
            return self._query_entitlement()

    def require_remaining(self) -> None:
        """Raise `ApiError` unless the install is subscribed and has an extraction left."""
        validate_entitlement(self.get_entitlement())

    def record_extraction(self) -> None:
        """Count one successful extraction, or raise `ApiError` if the install is no longer entitled to it."""
        with self.session.begin():
            entitlement = self._query_entitlement()
            validate_entitlement(entitlement)
            extraction_count = self.session.scalar(
                insert(PeriodUsage)
                .values(install_id=self.install_id, period_start=entitlement.period_start, extraction_count=1)
                .on_conflict_do_update(
                    index_elements=[PeriodUsage.install_id, PeriodUsage.period_start],
                    set_={PeriodUsage.extraction_count: PeriodUsage.extraction_count + 1},
                    where=PeriodUsage.extraction_count < self.limit,
                )
                .returning(PeriodUsage.extraction_count)
            )
            if extraction_count is None:
                raise AllowanceUsedError(entitlement)

    def _query_entitlement(self) -> Entitlement:
        subscription = self.session.get(Subscription, self.install_id)
        if subscription is None or not subscription.is_active_on(self.today):
            return Entitlement(
                active=False,
                plan="none",
                period_start=None,
                reset_date=None,
                advanced_used=0,
                advanced_limit=self.limit,
            )
        period = get_current_period(subscription.start_date, self.today)
        usage = self.session.get(PeriodUsage, (self.install_id, period.start_date))
        return Entitlement(
            active=True,
            plan=subscription.plan,
            period_start=period.start_date,
            reset_date=period.reset_date,
            advanced_used=usage.extraction_count if usage else 0,
            advanced_limit=self.limit,
        )
