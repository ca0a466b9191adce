"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "businesses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "trade",
            sa.Enum(
                "lawn_care",
                "locksmith",
                "landscaping",
                "carpet_cleaning",
                "cleaning",
                "auto_detailing",
                "hvac",
                "tree_care",
                "handyman",
                "plumbing",
                name="trade",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("brand_color", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("currency_locked", sa.Boolean(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("tax_number", sa.Text(), nullable=False),
        sa.Column("terms", sa.Text(), nullable=False),
        sa.Column("estimate_valid_days", sa.Integer(), nullable=False),
        sa.Column("invoice_due_days", sa.Integer(), nullable=False),
        sa.Column("booking_slug", sa.Text(), nullable=False),
        sa.Column("payment_account_id", sa.Text(), nullable=True),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.Column("payment_link", sa.Text(), nullable=True),
        sa.Column("accounting_realm_id", sa.Text(), nullable=True),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_businesses")),
        sa.UniqueConstraint("booking_slug", name=op.f("uq_businesses_booking_slug")),
    )
    op.create_table(
        "rate_limit_hits",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_hits")),
    )
    op.create_index(op.f("ix_rate_limit_hits_key_hash"), "rate_limit_hits", ["key_hash"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "catalog_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("unit_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("taxable", sa.Boolean(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_catalog_items_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_items")),
    )
    op.create_index(
        op.f("ix_catalog_items_business_id_name_id"), "catalog_items", ["business_id", "name", "id"], unique=False
    )
    op.create_table(
        "customers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("messages_opted_out", sa.Boolean(), nullable=False),
        sa.Column("sort_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_customers_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_customers")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_customers_id_business_id")),
    )
    op.create_index(op.f("ix_customers_business_id_email"), "customers", ["business_id", "email"], unique=False)
    op.create_index(op.f("ix_customers_business_id_phone"), "customers", ["business_id", "phone"], unique=False)
    op.create_index(
        op.f("ix_customers_business_id_search_text"),
        "customers",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_customers_business_id_sort_name_id"), "customers", ["business_id", "sort_name", "id"], unique=False
    )
    op.create_table(
        "document_counters",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "document_type",
            sa.Enum("estimate", "invoice", name="documenttype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("next_number", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_document_counters_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_document_counters")),
        sa.UniqueConstraint(
            "business_id", "document_type", name=op.f("uq_document_counters_business_id_document_type")
        ),
    )
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column(
            "role",
            sa.Enum("admin", "dispatcher", "technician", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_session_id", sa.Uuid(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_members_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_members_user_id"), ondelete="SET NULL"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_members_id_business_id")),
    )
    op.create_index(op.f("ix_members_business_id"), "members", ["business_id"], unique=False)
    op.create_index(op.f("ix_members_push_session_id"), "members", ["push_session_id"], unique=False)
    op.create_index(op.f("ix_members_push_token"), "members", ["push_token"], unique=False)
    op.create_index(op.f("ix_members_user_id"), "members", ["user_id"], unique=True, postgresql_where=sa.text("active"))
    op.create_table(
        "notification_rules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "job_reminder",
                "job_rescheduled",
                "en_route",
                "estimate_sent",
                "invoice_sent",
                "payment_received",
                "booking_received",
                "estimate_follow_up",
                "invoice_follow_up",
                name="messageevent",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "channel", sa.Enum("sms", "email", "push", name="channel", native_enum=False, length=32), nullable=False
        ),
        sa.Column("enabled", sa.Boolean(), nullable=False),
        sa.Column("lead_minutes", sa.Integer(), nullable=True),
        sa.Column("template", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_notification_rules_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notification_rules")),
        sa.UniqueConstraint(
            "business_id", "event", "channel", name=op.f("uq_notification_rules_business_id_event_channel")
        ),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_notification_rules_id_business_id")),
    )
    op.create_table(
        "outbox_tasks",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "deliver_message",
                "send_password_reset",
                "send_invitation",
                "sync_accounting",
                "delete_file",
                name="taskkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("argument", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("run_after", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_outbox_tasks_business_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outbox_tasks")),
    )
    op.create_index(op.f("ix_outbox_tasks_argument"), "outbox_tasks", ["argument"], unique=False)
    op.create_index(op.f("ix_outbox_tasks_run_after"), "outbox_tasks", ["run_after"], unique=False)
    op.create_table(
        "password_resets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_password_resets_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_password_resets")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_password_resets_token_hash")),
    )
    op.create_index(op.f("ix_password_resets_user_id"), "password_resets", ["user_id"], unique=False)
    op.create_table(
        "addresses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("line", sa.Text(), nullable=False),
        sa.Column("access_notes", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lng", sa.Double(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_addresses_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_addresses_customer_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_addresses")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_addresses_id_business_id")),
    )
    op.create_index(op.f("ix_addresses_customer_id"), "addresses", ["customer_id"], unique=False)
    op.create_table(
        "idempotency_records",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_idempotency_records_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_idempotency_records_member_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_idempotency_records")),
        sa.UniqueConstraint("member_id", "key", name=op.f("uq_idempotency_records_member_id_key")),
    )
    op.create_index(op.f("ix_idempotency_records_expires_at"), "idempotency_records", ["expires_at"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "dispatcher", "technician", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", "expired", name="invitationstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_invitations_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_invitations_inviter_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint("business_id", "email", name=op.f("uq_invitations_business_id_email")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_invitations_code_hash")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "job_assigned",
                "job_moved",
                "job_unassigned",
                "job_cancelled",
                "job_reminder",
                "estimate_approved",
                "estimate_declined",
                "revision_not_applied",
                "payment_received",
                "overpayment",
                "booking_received",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum(
                "job", "estimate", "invoice", "booking", "schedule", name="targettype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_notifications_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_notifications_customer_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_notifications_member_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_notifications_id_business_id")),
    )
    op.create_index(
        op.f("ix_notifications_business_id_member_id_created_at_id"),
        "notifications",
        ["business_id", "member_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_notifications_customer_id"), "notifications", ["customer_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_member_id"),
        "notifications",
        ["member_id"],
        unique=False,
        postgresql_where=sa.text("read_at IS NULL"),
    )
    op.create_index(op.f("ix_notifications_target_id"), "notifications", ["target_id"], unique=False)
    op.create_table(
        "rule_executions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("rule_id", sa.Uuid(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("reference_time", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_rule_executions_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["rule_id", "business_id"],
            ["notification_rules.id", "notification_rules.business_id"],
            name=op.f("fk_rule_executions_rule_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rule_executions")),
        sa.UniqueConstraint("business_id", "id", name=op.f("uq_rule_executions_business_id_id")),
        sa.UniqueConstraint(
            "rule_id", "record_id", "reference_time", name=op.f("uq_rule_executions_rule_id_record_id_reference_time")
        ),
    )
    op.create_table(
        "estimates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "viewed",
                "approved",
                "declined",
                "expired",
                name="estimatestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("revision_chain_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("valid_until", sa.Date(), nullable=False),
        sa.Column("deposit_minor", sa.BigInteger(), nullable=True),
        sa.Column("deposit_pct", sa.Numeric(precision=9, scale=3), nullable=True),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_reason", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id", "business_id"],
            ["addresses.id", "addresses.business_id"],
            name=op.f("fk_estimates_address_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_estimates_author_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_estimates_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_estimates_customer_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_estimates")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_estimates_business_id_number")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_estimates_id_business_id")),
        sa.UniqueConstraint("public_token", name=op.f("uq_estimates_public_token")),
        sa.UniqueConstraint("revision_chain_id", "revision", name=op.f("uq_estimates_revision_chain_id_revision")),
    )
    op.create_index(op.f("ix_estimates_address_id"), "estimates", ["address_id"], unique=False)
    op.create_index(
        op.f("ix_estimates_business_id_sent_at"),
        "estimates",
        ["business_id", "sent_at"],
        unique=False,
        postgresql_include=["revision", "status"],
    )
    op.create_index(
        op.f("ix_estimates_business_id_status_number"), "estimates", ["business_id", "status", "number"], unique=False
    )
    op.create_index(
        op.f("ix_estimates_business_id_status_valid_until"),
        "estimates",
        ["business_id", "status", "valid_until"],
        unique=False,
    )
    op.create_index(op.f("ix_estimates_customer_id"), "estimates", ["customer_id"], unique=False)
    op.create_table(
        "invoices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft", "sent", "partially_paid", "paid", "void", name="invoicestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("paid_minor", sa.BigInteger(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("issued_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("follows_job", sa.Boolean(), nullable=False),
        sa.Column("accounting_id", sa.Text(), nullable=True),
        sa.Column(
            "sync_status",
            sa.Enum("none", "pending", "synced", "failed", name="syncstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "sync_failure",
            sa.Enum("rejected", "unreachable", name="syncfailure", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("sync_request_count", sa.Integer(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("paid_minor >= 0", name=op.f("ck_invoices_paid_minor")),
        sa.ForeignKeyConstraint(
            ["address_id", "business_id"],
            ["addresses.id", "addresses.business_id"],
            name=op.f("fk_invoices_address_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_invoices_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_invoices_customer_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invoices")),
        sa.UniqueConstraint("business_id", "number", name=op.f("uq_invoices_business_id_number")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_invoices_id_business_id")),
        sa.UniqueConstraint("public_token", name=op.f("uq_invoices_public_token")),
    )
    op.create_index(op.f("ix_invoices_address_id"), "invoices", ["address_id"], unique=False)
    op.create_index(
        op.f("ix_invoices_business_id_issued_at"),
        "invoices",
        ["business_id", "issued_at"],
        unique=False,
        postgresql_include=["status", "total_minor", "tax_minor"],
    )
    op.create_index(
        op.f("ix_invoices_business_id_status_number"),
        "invoices",
        ["business_id", "status", "number"],
        unique=False,
        postgresql_include=["due_date", "total_minor", "paid_minor"],
    )
    op.create_index(
        op.f("ix_invoices_business_id_sync_status"), "invoices", ["business_id", "sync_status"], unique=False
    )
    op.create_index(op.f("ix_invoices_customer_id"), "invoices", ["customer_id"], unique=False)
    op.create_table(
        "recurrences",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "paused", "ended", name="recurrencestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=True),
        sa.Column(
            "frequency",
            sa.Enum(
                "weekly",
                "monthly_by_date",
                "monthly_by_weekday",
                name="recurrencefrequency",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("interval", sa.Integer(), nullable=False),
        sa.Column("weekdays", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.Column("day_of_month", sa.Integer(), nullable=False),
        sa.Column("week_of_month", sa.Integer(), nullable=False),
        sa.Column("until_date", sa.Date(), nullable=True),
        sa.Column("occurrence_count", sa.Integer(), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("start_time", sa.Time(), nullable=False),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("line_items", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id", "business_id"],
            ["addresses.id", "addresses.business_id"],
            name=op.f("fk_recurrences_address_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_recurrences_assignee_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_recurrences_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_recurrences_customer_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_recurrences")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_recurrences_id_business_id")),
    )
    op.create_index(op.f("ix_recurrences_address_id"), "recurrences", ["address_id"], unique=False)
    op.create_index(op.f("ix_recurrences_assignee_id"), "recurrences", ["assignee_id"], unique=False)
    op.create_index(op.f("ix_recurrences_business_id"), "recurrences", ["business_id"], unique=False)
    op.create_index(op.f("ix_recurrences_customer_id"), "recurrences", ["customer_id"], unique=False)
    op.create_index(op.f("ix_recurrences_next_date"), "recurrences", ["next_date"], unique=False)
    op.create_table(
        "jobs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "unscheduled",
                "scheduled",
                "en_route",
                "in_progress",
                "completed",
                "cancelled",
                name="jobstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("estimate_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("former_assignee_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("duration_min", sa.Integer(), nullable=False),
        sa.Column("departed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("booked_online", sa.Boolean(), nullable=False),
        sa.Column("preferred_date", sa.Date(), nullable=True),
        sa.Column("no_charge", sa.Boolean(), nullable=False),
        sa.Column("notes_author_id", sa.Uuid(), nullable=True),
        sa.Column("recurrence_id", sa.Uuid(), nullable=True),
        sa.Column("occurrence_date", sa.Date(), nullable=True),
        sa.Column("detached", sa.Boolean(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column("address_id", sa.Uuid(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("tax_rate_pct", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("discount_minor", sa.BigInteger(), nullable=False),
        sa.Column("subtotal_minor", sa.BigInteger(), nullable=False),
        sa.Column("tax_minor", sa.BigInteger(), nullable=False),
        sa.Column("total_minor", sa.BigInteger(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["address_id", "business_id"],
            ["addresses.id", "addresses.business_id"],
            name=op.f("fk_jobs_address_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_jobs_assignee_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_jobs_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_jobs_customer_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["estimate_id", "business_id"],
            ["estimates.id", "estimates.business_id"],
            name=op.f("fk_jobs_estimate_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "business_id"],
            ["invoices.id", "invoices.business_id"],
            name=op.f("fk_jobs_invoice_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["notes_author_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_jobs_notes_author_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["recurrence_id", "business_id"],
            ["recurrences.id", "recurrences.business_id"],
            name=op.f("fk_jobs_recurrence_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_jobs")),
        sa.UniqueConstraint("estimate_id", name=op.f("uq_jobs_estimate_id")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_jobs_id_business_id")),
    )
    op.create_index(op.f("ix_jobs_address_id"), "jobs", ["address_id"], unique=False)
    op.create_index(
        op.f("ix_jobs_assignee_id_created_at_id"), "jobs", ["assignee_id", "created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_jobs_assignee_id_start"), "jobs", ["assignee_id", "start"], unique=False)
    op.create_index(op.f("ix_jobs_assignee_id_status"), "jobs", ["assignee_id", "status"], unique=False)
    op.create_index(
        op.f("ix_jobs_business_id_completed_at"),
        "jobs",
        ["business_id", "completed_at"],
        unique=False,
        postgresql_include=["assignee_id"],
    )
    op.create_index(
        op.f("ix_jobs_business_id_created_at_id"), "jobs", ["business_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_jobs_business_id_search_text"),
        "jobs",
        ["business_id", "search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(op.f("ix_jobs_business_id_start_id"), "jobs", ["business_id", "start", "id"], unique=False)
    op.create_index(
        op.f("ix_jobs_business_id_status_created_at_id"),
        "jobs",
        ["business_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_jobs_customer_id"), "jobs", ["customer_id"], unique=False)
    op.create_index(op.f("ix_jobs_invoice_id"), "jobs", ["invoice_id"], unique=False)
    op.create_index(
        op.f("ix_jobs_recurrence_id_occurrence_date"),
        "jobs",
        ["recurrence_id", "occurrence_date"],
        unique=False,
        postgresql_where=sa.text("recurrence_id IS NOT NULL"),
    )
    op.create_index(op.f("ix_jobs_status_start"), "jobs", ["status", "start"], unique=False)
    op.create_index(
        "ix_jobs_without_invoice",
        "jobs",
        ["business_id", "status"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "card_app",
                "card_web",
                "card_phone",
                "card_external",
                "cash",
                "cheque",
                "bank_transfer",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", "refunded", name="paymentstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_deposit", sa.Boolean(), nullable=False),
        sa.Column("processor_ref", sa.Text(), nullable=True),
        sa.Column("payment_account_id", sa.Text(), nullable=True),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("public_token", sa.Text(), nullable=False),
        sa.Column("refund_pending", sa.Boolean(), nullable=False),
        sa.Column("refunded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_payments_amount_minor")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payments_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "business_id"],
            ["invoices.id", "invoices.business_id"],
            name=op.f("fk_payments_invoice_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint("business_id", "processor_ref", name=op.f("uq_payments_business_id_processor_ref")),
        sa.UniqueConstraint("id", "business_id", name=op.f("uq_payments_id_business_id")),
        sa.UniqueConstraint("public_token", name=op.f("uq_payments_public_token")),
    )
    op.create_index(
        op.f("ix_payments_business_id_created_at"),
        "payments",
        ["business_id", "created_at"],
        unique=False,
        postgresql_include=["amount_minor"],
    )
    op.create_index(
        op.f("ix_payments_business_id_refunded_at"),
        "payments",
        ["business_id", "refunded_at"],
        unique=False,
        postgresql_where=sa.text("refunded_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_payments_invoice_id"), "payments", ["invoice_id"], unique=False)
    op.create_index(
        op.f("ix_payments_refund_pending"),
        "payments",
        ["refund_pending"],
        unique=False,
        postgresql_where=sa.text("refund_pending"),
    )
    op.create_table(
        "booking_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("service_text", sa.Text(), nullable=False),
        sa.Column("preferred_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("new", "accepted", "declined", name="bookingstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("decline_message", sa.Text(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_booking_requests_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_booking_requests_customer_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["job_id", "business_id"],
            ["jobs.id", "jobs.business_id"],
            name=op.f("fk_booking_requests_job_id_business_id"),
            ondelete="SET NULL (job_id)",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_booking_requests")),
    )
    op.create_index(
        op.f("ix_booking_requests_business_id_created_at_id"),
        "booking_requests",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_booking_requests_business_id_email"), "booking_requests", ["business_id", "email"], unique=False
    )
    op.create_index(
        op.f("ix_booking_requests_business_id_phone"), "booking_requests", ["business_id", "phone"], unique=False
    )
    op.create_index(
        op.f("ix_booking_requests_business_id_status_created_at_id"),
        "booking_requests",
        ["business_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_booking_requests_customer_id"), "booking_requests", ["customer_id"], unique=False)
    op.create_index(op.f("ix_booking_requests_job_id"), "booking_requests", ["job_id"], unique=False)
    op.create_table(
        "line_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("estimate_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("qty", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("unit_price_minor", sa.BigInteger(), nullable=False),
        sa.Column("taxable", sa.Boolean(), nullable=False),
        sa.Column("optional", sa.Boolean(), nullable=False),
        sa.Column("selected", sa.Boolean(), nullable=False),
        sa.Column("service_date", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(estimate_id, job_id, invoice_id) = 1", name=op.f("ck_line_items_one_parent")),
        sa.CheckConstraint("qty > 0 AND unit_price_minor >= 0", name=op.f("ck_line_items_amounts")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_line_items_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["estimate_id", "business_id"],
            ["estimates.id", "estimates.business_id"],
            name=op.f("fk_line_items_estimate_id_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "business_id"],
            ["invoices.id", "invoices.business_id"],
            name=op.f("fk_line_items_invoice_id_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["job_id", "business_id"],
            ["jobs.id", "jobs.business_id"],
            name=op.f("fk_line_items_job_id_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_line_items")),
    )
    op.create_index(op.f("ix_line_items_business_id"), "line_items", ["business_id"], unique=False)
    op.create_index(
        op.f("ix_line_items_estimate_id"),
        "line_items",
        ["estimate_id"],
        unique=False,
        postgresql_where=sa.text("estimate_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_line_items_invoice_id"),
        "line_items",
        ["invoice_id"],
        unique=False,
        postgresql_where=sa.text("invoice_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_line_items_job_id"),
        "line_items",
        ["job_id"],
        unique=False,
        postgresql_where=sa.text("job_id IS NOT NULL"),
    )
    op.create_table(
        "message_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column(
            "event",
            sa.Enum(
                "job_reminder",
                "job_rescheduled",
                "en_route",
                "estimate_sent",
                "invoice_sent",
                "payment_received",
                "booking_received",
                "estimate_follow_up",
                "invoice_follow_up",
                name="messageevent",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "channel", sa.Enum("sms", "email", "push", name="channel", native_enum=False, length=32), nullable=False
        ),
        sa.Column("to", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("action_url", sa.Text(), nullable=True),
        sa.Column("action_label", sa.Text(), nullable=True),
        sa.Column("push_data", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum("queued", "sent", "failed", "composed", name="messagestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum(
                "no_recipient",
                "rejected",
                "unreachable",
                "expired",
                name="messagefailure",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("customer_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("estimate_id", sa.Uuid(), nullable=True),
        sa.Column("invoice_id", sa.Uuid(), nullable=True),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("notification_id", sa.Uuid(), nullable=True),
        sa.Column("rule_execution_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_message_logs_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["customer_id", "business_id"],
            ["customers.id", "customers.business_id"],
            name=op.f("fk_message_logs_customer_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["estimate_id", "business_id"],
            ["estimates.id", "estimates.business_id"],
            name=op.f("fk_message_logs_estimate_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "business_id"],
            ["invoices.id", "invoices.business_id"],
            name=op.f("fk_message_logs_invoice_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["job_id", "business_id"],
            ["jobs.id", "jobs.business_id"],
            name=op.f("fk_message_logs_job_id_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["notification_id", "business_id"],
            ["notifications.id", "notifications.business_id"],
            name=op.f("fk_message_logs_notification_id_business_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["payment_id", "business_id"],
            ["payments.id", "payments.business_id"],
            name=op.f("fk_message_logs_payment_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["rule_execution_id", "business_id"],
            ["rule_executions.id", "rule_executions.business_id"],
            name=op.f("fk_message_logs_rule_execution_id_business_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_message_logs")),
    )
    op.create_index(
        op.f("ix_message_logs_business_id_created_at_id"),
        "message_logs",
        ["business_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_message_logs_business_id_status_created_at_id"),
        "message_logs",
        ["business_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_message_logs_customer_id"), "message_logs", ["customer_id"], unique=False)
    op.create_index(op.f("ix_message_logs_estimate_id"), "message_logs", ["estimate_id"], unique=False)
    op.create_index(op.f("ix_message_logs_invoice_id"), "message_logs", ["invoice_id"], unique=False)
    op.create_index(op.f("ix_message_logs_job_id"), "message_logs", ["job_id"], unique=False)
    op.create_index(op.f("ix_message_logs_notification_id"), "message_logs", ["notification_id"], unique=False)
    op.create_index(op.f("ix_message_logs_payment_id"), "message_logs", ["payment_id"], unique=False)
    op.create_index(op.f("ix_message_logs_rule_execution_id"), "message_logs", ["rule_execution_id"], unique=False)
    op.create_table(
        "note_conflicts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("overwritten_notes", sa.Text(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("overwritten_by_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_note_conflicts_author_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_note_conflicts_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["job_id", "business_id"],
            ["jobs.id", "jobs.business_id"],
            name=op.f("fk_note_conflicts_job_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["overwritten_by_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_note_conflicts_overwritten_by_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_note_conflicts")),
    )
    op.create_index(op.f("ix_note_conflicts_business_id"), "note_conflicts", ["business_id"], unique=False)
    op.create_index(op.f("ix_note_conflicts_job_id"), "note_conflicts", ["job_id"], unique=False)
    op.create_table(
        "payment_attempts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("invoice_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=True),
        sa.Column("payment_account_id", sa.Text(), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "method",
            sa.Enum(
                "card_app",
                "card_web",
                "card_phone",
                "card_external",
                "cash",
                "cheque",
                "bank_transfer",
                name="paymentmethod",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_deposit", sa.Boolean(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("pending", "succeeded", "failed", name="chargestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "failure",
            sa.Enum("declined", "not_processed", name="chargefailure", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("payment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_minor > 0", name=op.f("ck_payment_attempts_amount_minor")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_payment_attempts_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["invoice_id", "business_id"],
            ["invoices.id", "invoices.business_id"],
            name=op.f("fk_payment_attempts_invoice_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id", "business_id"],
            ["members.id", "members.business_id"],
            name=op.f("fk_payment_attempts_member_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["payment_id", "business_id"],
            ["payments.id", "payments.business_id"],
            name=op.f("fk_payment_attempts_payment_id_business_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payment_attempts")),
        sa.UniqueConstraint("payment_id", name=op.f("uq_payment_attempts_payment_id")),
    )
    op.create_index(op.f("ix_payment_attempts_business_id"), "payment_attempts", ["business_id"], unique=False)
    op.create_index(op.f("ix_payment_attempts_invoice_id"), "payment_attempts", ["invoice_id"], unique=False)
    op.create_index(
        "uq_payment_attempts_pending",
        "payment_attempts",
        ["invoice_id"],
        unique=True,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("job_id", sa.Uuid(), nullable=False),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("image_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_photos_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["job_id", "business_id"], ["jobs.id", "jobs.business_id"], name=op.f("fk_photos_job_id_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("job_id", "client_id", name=op.f("uq_photos_job_id_client_id")),
    )
    op.create_index(op.f("ix_photos_business_id"), "photos", ["business_id"], unique=False)
    op.create_table(
        "signatures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("business_id", sa.Uuid(), nullable=False),
        sa.Column("estimate_id", sa.Uuid(), nullable=True),
        sa.Column("job_id", sa.Uuid(), nullable=True),
        sa.Column("client_id", sa.Text(), nullable=True),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("strokes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ip", sa.Text(), nullable=True),
        sa.Column("signed_version", sa.Integer(), nullable=True),
        sa.Column("signed_total_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("num_nonnulls(estimate_id, job_id) = 1", name=op.f("ck_signatures_one_parent")),
        sa.ForeignKeyConstraint(
            ["business_id"], ["businesses.id"], name=op.f("fk_signatures_business_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["estimate_id", "business_id"],
            ["estimates.id", "estimates.business_id"],
            name=op.f("fk_signatures_estimate_id_business_id"),
        ),
        sa.ForeignKeyConstraint(
            ["job_id", "business_id"], ["jobs.id", "jobs.business_id"], name=op.f("fk_signatures_job_id_business_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_signatures")),
        sa.UniqueConstraint("estimate_id", name=op.f("uq_signatures_estimate_id")),
        sa.UniqueConstraint("job_id", "client_id", name=op.f("uq_signatures_job_id_client_id")),
    )
    op.create_index(op.f("ix_signatures_business_id"), "signatures", ["business_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("ix_signatures_business_id"), table_name="signatures")
    op.drop_table("signatures")
    op.drop_index(op.f("ix_photos_business_id"), table_name="photos")
    op.drop_table("photos")
    op.drop_index(
        "uq_payment_attempts_pending", table_name="payment_attempts", postgresql_where=sa.text("status = 'pending'")
    )
    op.drop_index(op.f("ix_payment_attempts_invoice_id"), table_name="payment_attempts")
    op.drop_index(op.f("ix_payment_attempts_business_id"), table_name="payment_attempts")
    op.drop_table("payment_attempts")
    op.drop_index(op.f("ix_note_conflicts_job_id"), table_name="note_conflicts")
    op.drop_index(op.f("ix_note_conflicts_business_id"), table_name="note_conflicts")
    op.drop_table("note_conflicts")
    op.drop_index(op.f("ix_message_logs_rule_execution_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_payment_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_notification_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_job_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_invoice_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_estimate_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_customer_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_business_id_status_created_at_id"), table_name="message_logs")
    op.drop_index(op.f("ix_message_logs_business_id_created_at_id"), table_name="message_logs")
    op.drop_table("message_logs")
    op.drop_index(op.f("ix_line_items_job_id"), table_name="line_items", postgresql_where=sa.text("job_id IS NOT NULL"))
    op.drop_index(
        op.f("ix_line_items_invoice_id"), table_name="line_items", postgresql_where=sa.text("invoice_id IS NOT NULL")
    )
    op.drop_index(
        op.f("ix_line_items_estimate_id"), table_name="line_items", postgresql_where=sa.text("estimate_id IS NOT NULL")
    )
    op.drop_index(op.f("ix_line_items_business_id"), table_name="line_items")
    op.drop_table("line_items")
    op.drop_index(op.f("ix_booking_requests_job_id"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_customer_id"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_business_id_status_created_at_id"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_business_id_phone"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_business_id_email"), table_name="booking_requests")
    op.drop_index(op.f("ix_booking_requests_business_id_created_at_id"), table_name="booking_requests")
    op.drop_table("booking_requests")
    op.drop_index(op.f("ix_payments_refund_pending"), table_name="payments", postgresql_where=sa.text("refund_pending"))
    op.drop_index(op.f("ix_payments_invoice_id"), table_name="payments")
    op.drop_index(
        op.f("ix_payments_business_id_refunded_at"),
        table_name="payments",
        postgresql_where=sa.text("refunded_at IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_payments_business_id_created_at"), table_name="payments", postgresql_include=["amount_minor"]
    )
    op.drop_table("payments")
    op.drop_index("ix_jobs_without_invoice", table_name="jobs", postgresql_where=sa.text("invoice_id IS NULL"))
    op.drop_index(op.f("ix_jobs_status_start"), table_name="jobs")
    op.drop_index(
        op.f("ix_jobs_recurrence_id_occurrence_date"),
        table_name="jobs",
        postgresql_where=sa.text("recurrence_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_jobs_invoice_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_customer_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_business_id_status_created_at_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_business_id_start_id"), table_name="jobs")
    op.drop_index(
        op.f("ix_jobs_business_id_search_text"),
        table_name="jobs",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_jobs_business_id_created_at_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_business_id_completed_at"), table_name="jobs", postgresql_include=["assignee_id"])
    op.drop_index(op.f("ix_jobs_assignee_id_status"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_assignee_id_start"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_assignee_id_created_at_id"), table_name="jobs")
    op.drop_index(op.f("ix_jobs_address_id"), table_name="jobs")
    op.drop_table("jobs")
    op.drop_index(op.f("ix_recurrences_next_date"), table_name="recurrences")
    op.drop_index(op.f("ix_recurrences_customer_id"), table_name="recurrences")
    op.drop_index(op.f("ix_recurrences_business_id"), table_name="recurrences")
    op.drop_index(op.f("ix_recurrences_assignee_id"), table_name="recurrences")
    op.drop_index(op.f("ix_recurrences_address_id"), table_name="recurrences")
    op.drop_table("recurrences")
    op.drop_index(op.f("ix_invoices_customer_id"), table_name="invoices")
    op.drop_index(op.f("ix_invoices_business_id_sync_status"), table_name="invoices")
    op.drop_index(
        op.f("ix_invoices_business_id_status_number"),
        table_name="invoices",
        postgresql_include=["due_date", "total_minor", "paid_minor"],
    )
    op.drop_index(
        op.f("ix_invoices_business_id_issued_at"),
        table_name="invoices",
        postgresql_include=["status", "total_minor", "tax_minor"],
    )
    op.drop_index(op.f("ix_invoices_address_id"), table_name="invoices")
    op.drop_table("invoices")
    op.drop_index(op.f("ix_estimates_customer_id"), table_name="estimates")
    op.drop_index(op.f("ix_estimates_business_id_status_valid_until"), table_name="estimates")
    op.drop_index(op.f("ix_estimates_business_id_status_number"), table_name="estimates")
    op.drop_index(
        op.f("ix_estimates_business_id_sent_at"), table_name="estimates", postgresql_include=["revision", "status"]
    )
    op.drop_index(op.f("ix_estimates_address_id"), table_name="estimates")
    op.drop_table("estimates")
    op.drop_table("rule_executions")
    op.drop_index(op.f("ix_notifications_target_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_member_id"), table_name="notifications", postgresql_where=sa.text("read_at IS NULL")
    )
    op.drop_index(op.f("ix_notifications_customer_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_business_id_member_id_created_at_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_idempotency_records_expires_at"), table_name="idempotency_records")
    op.drop_table("idempotency_records")
    op.drop_index(op.f("ix_addresses_customer_id"), table_name="addresses")
    op.drop_table("addresses")
    op.drop_index(op.f("ix_password_resets_user_id"), table_name="password_resets")
    op.drop_table("password_resets")
    op.drop_index(op.f("ix_outbox_tasks_run_after"), table_name="outbox_tasks")
    op.drop_index(op.f("ix_outbox_tasks_argument"), table_name="outbox_tasks")
    op.drop_table("outbox_tasks")
    op.drop_table("notification_rules")
    op.drop_index(op.f("ix_members_user_id"), table_name="members", postgresql_where=sa.text("active"))
    op.drop_index(op.f("ix_members_push_token"), table_name="members")
    op.drop_index(op.f("ix_members_push_session_id"), table_name="members")
    op.drop_index(op.f("ix_members_business_id"), table_name="members")
    op.drop_table("members")
    op.drop_table("document_counters")
    op.drop_index(op.f("ix_customers_business_id_sort_name_id"), table_name="customers")
    op.drop_index(
        op.f("ix_customers_business_id_search_text"),
        table_name="customers",
        postgresql_using="gin",
        postgresql_with={"gin_pending_list_limit": 128},
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_index(op.f("ix_customers_business_id_phone"), table_name="customers")
    op.drop_index(op.f("ix_customers_business_id_email"), table_name="customers")
    op.drop_table("customers")
    op.drop_index(op.f("ix_catalog_items_business_id_name_id"), table_name="catalog_items")
    op.drop_table("catalog_items")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_index(op.f("ix_rate_limit_hits_key_hash"), table_name="rate_limit_hits")
    op.drop_table("rate_limit_hits")
    op.drop_table("businesses")
