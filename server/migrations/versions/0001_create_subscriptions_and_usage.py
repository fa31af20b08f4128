"""Create the subscriptions and period_usage tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "subscriptions",
        sa.Column("install_id", sa.Uuid(), primary_key=True),
        sa.Column("plan", sa.String(16), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("expiry_date", sa.Date(), comment="The first day without access; null until revoked"),
    )
    op.create_table(
        "period_usage",
        sa.Column(
            "install_id", sa.Uuid(), sa.ForeignKey("subscriptions.install_id", ondelete="CASCADE"), primary_key=True
        ),
        sa.Column("period_start", sa.Date(), primary_key=True),
        sa.Column("extraction_count", sa.Integer(), nullable=False),
    )


def downgrade() -> None:
    op.drop_table("period_usage")
    op.drop_table("subscriptions")
