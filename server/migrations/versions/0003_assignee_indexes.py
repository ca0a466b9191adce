"""Index the customers and invoices of each assignee's jobs, which decide what a technician sees."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index("ix_jobs_assignee_id_customer_id", "jobs", ["assignee_id", "customer_id"])
    op.create_index("ix_jobs_assignee_id_invoice_id", "jobs", ["assignee_id", "invoice_id"])


def downgrade() -> None:
    op.drop_index("ix_jobs_assignee_id_invoice_id", "jobs")
    op.drop_index("ix_jobs_assignee_id_customer_id", "jobs")
