"""The database tables, which are the server's only state."""

from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

Plan = Literal["monthly", "annual"]


class Base(DeclarativeBase):
    pass


class Subscription(Base):
    __tablename__ = "subscriptions"

    install_id: Mapped[UUID] = mapped_column(primary_key=True)
    plan: Mapped[Plan] = mapped_column(String(16))
    start_date: Mapped[date]
    expiry_date: Mapped[date | None] = mapped_column(comment="The first day without access; null until revoked")

    def is_active_on(self, day: date) -> bool:
        return self.expiry_date is None or day < self.expiry_date


class PeriodUsage(Base):
    """The number of successful extractions of one install in one allowance period."""

    __tablename__ = "period_usage"

    install_id: Mapped[UUID] = mapped_column(ForeignKey(Subscription.install_id, ondelete="CASCADE"), primary_key=True)
    period_start: Mapped[date] = mapped_column(primary_key=True)
    extraction_count: Mapped[int]
