"""Create tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "clubs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("city", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("logo_key", sa.Text(), nullable=True),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("booking_window_days", sa.Integer(), nullable=False),
        sa.Column("cancel_cutoff_hours", sa.Integer(), nullable=False),
        sa.Column("max_active_bookings", sa.Integer(), nullable=False),
        sa.Column("contact_email", sa.Text(), nullable=False),
        sa.Column("postal_address", sa.Text(), nullable=True),
        sa.Column("payment_account_id", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_clubs")),
    )
    op.create_table(
        "provider_accounts",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("reconciled_until", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_accounts")),
    )
    op.create_index(
        op.f("ix_provider_accounts_next_attempt_at"),
        "provider_accounts",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "provider_events",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("intent_id", sa.Text(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "payment_processing",
                "payment_succeeded",
                "payment_failed",
                "payment_cancelled",
                "payment_reversed",
                "refund_updated",
                name="providereventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_provider_events")),
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("request_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key_hash", name=op.f("pk_rate_limit_counters")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "unused_files",
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_unused_files")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("email_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("street", sa.Text(), nullable=True),
        sa.Column("postcode", sa.Text(), nullable=True),
        sa.Column("town", sa.Text(), nullable=True),
        sa.Column(
            "locale",
            sa.Enum("en", "de", name="locale", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("code_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "calendar_feeds",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_calendar_feeds_club_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_calendar_feeds_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "club_id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("token", name=op.f("uq_calendar_feeds_token")),
    )
    op.create_table(
        "fee_plans",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column(
            "interval",
            sa.Enum(
                "monthly",
                "quarterly",
                "yearly",
                name="billinginterval",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("family", sa.Boolean(), nullable=False),
        sa.Column("is_default", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_fee_plans_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fee_plans")),
        sa.UniqueConstraint("club_id", "name", name=op.f("uq_fee_plans_club_id_name")),
    )
    op.create_index(
        "uq_fee_plans_default",
        "fee_plans",
        ["club_id"],
        unique=True,
        postgresql_where=sa.text("is_default"),
    )
    op.create_table(
        "persons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.Column("manager_user_id", sa.Text(), nullable=True),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("date_of_birth", sa.Date(), nullable=True),
        sa.Column(
            "relation",
            sa.Enum(
                "self", "child", "partner", "other", name="relation", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_persons_club_id")),
        sa.ForeignKeyConstraint(
            ["manager_user_id"],
            ["users.id"],
            name=op.f("fk_persons_manager_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_persons_user_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_persons")),
        sa.UniqueConstraint("user_id", "club_id", name=op.f("uq_persons_user_id_club_id")),
    )
    op.create_index(op.f("ix_persons_club_id"), "persons", ["club_id"], unique=False)
    op.create_index(
        op.f("ix_persons_manager_user_id_club_id"),
        "persons",
        ["manager_user_id", "club_id"],
        unique=False,
    )
    op.create_table(
        "queued_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("recipient_user_id", sa.Text(), nullable=True),
        sa.Column("about_user_id", sa.Text(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["about_user_id"],
            ["users.id"],
            name=op.f("fk_queued_emails_about_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["recipient_user_id"],
            ["users.id"],
            name=op.f("fk_queued_emails_recipient_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_emails")),
    )
    op.create_index(
        op.f("ix_queued_emails_next_attempt_at"), "queued_emails", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "receipt_counters",
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["club_id"], ["clubs.id"], name=op.f("fk_receipt_counters_club_id")
        ),
        sa.PrimaryKeyConstraint("club_id", name=op.f("pk_receipt_counters")),
    )
    op.create_table(
        "sections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_sections_club_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sections")),
        sa.UniqueConstraint("club_id", "name", name=op.f("uq_sections_club_id_name")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("prefs", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("is_public", sa.Boolean(), nullable=False),
        sa.Column("file_key", sa.Text(), nullable=False),
        sa.Column("mime", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_documents_club_id")),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_documents_section_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_club_id"), "documents", ["club_id"], unique=False)
    op.create_index(op.f("ix_documents_section_id"), "documents", ["section_id"], unique=False)
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("event", "appointment", name="eventkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("location", sa.Text(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_events_club_id")),
        sa.ForeignKeyConstraint(["section_id"], ["sections.id"], name=op.f("fk_events_section_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
    )
    op.create_index(op.f("ix_events_club_id_end"), "events", ["club_id", "end"], unique=False)
    op.create_index(op.f("ix_events_section_id"), "events", ["section_id"], unique=False)
    op.create_table(
        "invitations",
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_invitations_person_id")
        ),
        sa.PrimaryKeyConstraint("person_id", name=op.f("pk_invitations")),
    )
    op.create_index(op.f("ix_invitations_email"), "invitations", ["email"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "active",
                "suspended",
                "ended",
                name="membershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "role",
            sa.Enum("member", "admin", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("number", sa.Text(), nullable=True),
        sa.Column("valid_until", sa.Date(), nullable=True),
        sa.Column("billing_start_date", sa.Date(), nullable=True),
        sa.Column("billed_until", sa.Date(), nullable=True),
        sa.Column("next_plan_id", sa.Uuid(), nullable=True),
        sa.Column("ends_on", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_memberships_club_id")),
        sa.ForeignKeyConstraint(
            ["next_plan_id"], ["fee_plans.id"], name=op.f("fk_memberships_next_plan_id")
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_memberships_person_id")
        ),
        sa.ForeignKeyConstraint(["plan_id"], ["fee_plans.id"], name=op.f("fk_memberships_plan_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("club_id", "number", name=op.f("uq_memberships_club_id_number")),
        sa.UniqueConstraint("person_id", name=op.f("uq_memberships_person_id")),
    )
    op.create_table(
        "news_posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("image_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_announced", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_news_posts_club_id")),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_news_posts_section_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_news_posts")),
    )
    op.create_index(
        op.f("ix_news_posts_club_id_published_at_id"),
        "news_posts",
        ["club_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_news_posts_section_id"), "news_posts", ["section_id"], unique=False)
    op.create_index(
        "ix_news_posts_unannounced",
        "news_posts",
        ["published_at"],
        unique=False,
        postgresql_where=sa.text("NOT is_announced"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("due", "booking", name="paymentpurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("reference_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("payer_user_id", sa.Text(), nullable=True),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("account_id", sa.Text(), nullable=False),
        sa.Column("intent_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "incomplete",
                "submitted",
                "settling",
                "failed",
                "succeeded",
                "cancelled",
                name="paymentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "failure_reason",
            sa.Enum(
                "card_declined",
                "card_expired",
                "insufficient_funds",
                "authentication_failed",
                "debit_failed",
                "other",
                name="paymentfailurereason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cancel_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reversed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("receipt_number", sa.Integer(), nullable=True),
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("payer_name", sa.Text(), nullable=True),
        sa.Column("person_name", sa.Text(), nullable=True),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.Column("period_end", sa.Date(), nullable=True),
        sa.Column("service_start", sa.DateTime(timezone=True), nullable=True),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_payments_positive_amount")),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_payments_club_id")),
        sa.ForeignKeyConstraint(
            ["payer_user_id"],
            ["users.id"],
            name=op.f("fk_payments_payer_user_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(["person_id"], ["persons.id"], name=op.f("fk_payments_person_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
        sa.UniqueConstraint(
            "club_id", "receipt_number", name=op.f("uq_payments_club_id_receipt_number")
        ),
        sa.UniqueConstraint("intent_id", name=op.f("uq_payments_intent_id")),
    )
    op.create_index(
        op.f("ix_payments_next_attempt_at"), "payments", ["next_attempt_at"], unique=False
    )
    op.create_index(op.f("ix_payments_payer_user_id"), "payments", ["payer_user_id"], unique=False)
    op.create_index(op.f("ix_payments_person_id"), "payments", ["person_id"], unique=False)
    op.create_index(op.f("ix_payments_reference_id"), "payments", ["reference_id"], unique=False)
    op.create_index(
        "uq_payments_live_reference",
        "payments",
        ["reference_id"],
        unique=True,
        postgresql_where=sa.text("status NOT IN ('succeeded', 'cancelled')"),
    )
    op.create_table(
        "resources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("slot_minutes", sa.Integer(), nullable=False),
        sa.Column("open_from", sa.Time(), nullable=False),
        sa.Column("open_to", sa.Time(), nullable=False),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("blocked", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_resources_club_id")),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_resources_section_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resources")),
    )
    op.create_index(op.f("ix_resources_club_id"), "resources", ["club_id"], unique=False)
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("club_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("booked_by", sa.Text(), nullable=True),
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "awaiting_payment",
                "confirmed",
                "cancelled",
                "expired",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("price_cents", sa.Integer(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("remind_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_reminder_pending", sa.Boolean(), nullable=False),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "member_request",
                "resource_blocked",
                "membership_ended",
                name="cancellationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("resource_id"), "="),
            (sa.literal_column('tstzrange(start, "end")'), "&&"),
            where=sa.text("status IN ('confirmed', 'awaiting_payment')"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.CheckConstraint(
            "(status = 'awaiting_payment') = (hold_expires_at IS NOT NULL)",
            name=op.f("ck_bookings_hold_expiry"),
        ),
        sa.ForeignKeyConstraint(
            ["booked_by"], ["users.id"], name=op.f("fk_bookings_booked_by"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["club_id"], ["clubs.id"], name=op.f("fk_bookings_club_id")),
        sa.ForeignKeyConstraint(["person_id"], ["persons.id"], name=op.f("fk_bookings_person_id")),
        sa.ForeignKeyConstraint(
            ["resource_id"], ["resources.id"], name=op.f("fk_bookings_resource_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
        sa.UniqueConstraint(
            "booked_by", "request_id", name=op.f("uq_bookings_booked_by_request_id")
        ),
    )
    op.create_index(
        op.f("ix_bookings_hold_expires_at"),
        "bookings",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_bookings_person_id_start"), "bookings", ["person_id", "start"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_remind_at"),
        "bookings",
        ["remind_at"],
        unique=False,
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.create_index(
        op.f("ix_bookings_resource_id_start"), "bookings", ["resource_id", "start"], unique=False
    )
    op.create_table(
        "change_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("plan_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_change_requests_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["plan_id"], ["fee_plans.id"], name=op.f("fk_change_requests_plan_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_change_requests")),
        sa.UniqueConstraint("membership_id", name=op.f("uq_change_requests_membership_id")),
    )
    op.create_table(
        "dues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=True),
        sa.Column("period_end", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "processing",
                "paid",
                "failed",
                name="duestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("payment_intent_id", sa.Text(), nullable=True),
        sa.Column("paid_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "void_reason",
            sa.Enum("cash", "waiver", "cancelled", name="voidreason", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("reversed_payment_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("amount_cents > 0", name=op.f("ck_dues_positive_amount")),
        sa.CheckConstraint(
            "paid_at IS NULL OR voided_at IS NULL", name=op.f("ck_dues_not_paid_and_voided")
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_dues_membership_id")
        ),
        sa.ForeignKeyConstraint(
            ["reversed_payment_id"], ["payments.id"], name=op.f("fk_dues_reversed_payment_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dues")),
        sa.UniqueConstraint("reversed_payment_id", name=op.f("uq_dues_reversed_payment_id")),
    )
    op.create_index(op.f("ix_dues_membership_id"), "dues", ["membership_id"], unique=False)
    op.create_index(
        "uq_dues_membership_period",
        "dues",
        ["membership_id", "period_start"],
        unique=True,
        postgresql_where=sa.text("reversed_payment_id IS NULL"),
    )
    op.create_table(
        "event_registrations",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "registered", "waitlisted", name="registrationstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("sequence_number", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"],
            ["events.id"],
            name=op.f("fk_event_registrations_event_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_event_registrations_person_id")
        ),
        sa.PrimaryKeyConstraint("event_id", "person_id", name=op.f("pk_event_registrations")),
    )
    op.create_index(
        op.f("ix_event_registrations_event_id_status_sequence_number"),
        "event_registrations",
        ["event_id", "status", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_event_registrations_person_id"), "event_registrations", ["person_id"], unique=False
    )
    op.create_table(
        "news_reads",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["news_posts.id"], name=op.f("fk_news_reads_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_news_reads_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "post_id", name=op.f("pk_news_reads")),
    )
    op.create_index(op.f("ix_news_reads_post_id"), "news_reads", ["post_id"], unique=False)
    op.create_table(
        "queued_pushes",
        sa.Column("message_id", sa.Text(), nullable=False),
        sa.Column("device_token", sa.Text(), nullable=False),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("payload", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["device_token"],
            ["device_tokens.token"],
            name=op.f("fk_queued_pushes_device_token"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", "device_token", name=op.f("pk_queued_pushes")),
    )
    op.create_index(
        op.f("ix_queued_pushes_device_token"), "queued_pushes", ["device_token"], unique=False
    )
    op.create_index(op.f("ix_queued_pushes_ref_id"), "queued_pushes", ["ref_id"], unique=False)
    op.create_table(
        "refunds",
        sa.Column("payment_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "succeeded", "failed", name="refundstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("provider_refund_id", sa.Text(), nullable=True),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["payment_id"], ["payments.id"], name=op.f("fk_refunds_payment_id")
        ),
        sa.PrimaryKeyConstraint("payment_id", name=op.f("pk_refunds")),
    )
    op.create_index(
        op.f("ix_refunds_next_attempt_at"), "refunds", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "resource_blocks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("series_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["resource_id"],
            ["resources.id"],
            name=op.f("fk_resource_blocks_resource_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_resource_blocks")),
    )
    op.create_index(
        op.f("ix_resource_blocks_resource_id_end"),
        "resource_blocks",
        ["resource_id", "end"],
        unique=False,
    )
    op.create_index(
        op.f("ix_resource_blocks_series_id"), "resource_blocks", ["series_id"], unique=False
    )
    op.create_table(
        "section_memberships",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_section_memberships_membership_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["section_id"], ["sections.id"], name=op.f("fk_section_memberships_section_id")
        ),
        sa.PrimaryKeyConstraint("membership_id", "section_id", name=op.f("pk_section_memberships")),
    )
    op.create_index(
        op.f("ix_section_memberships_section_id"),
        "section_memberships",
        ["section_id"],
        unique=False,
    )
    op.create_table(
        "slot_alerts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("person_id", sa.Uuid(), nullable=False),
        sa.Column("resource_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=True),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["person_id"], ["persons.id"], name=op.f("fk_slot_alerts_person_id")
        ),
        sa.ForeignKeyConstraint(
            ["resource_id"],
            ["resources.id"],
            name=op.f("fk_slot_alerts_resource_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["section_id"],
            ["sections.id"],
            name=op.f("fk_slot_alerts_section_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_slot_alerts")),
        sa.UniqueConstraint(
            "person_id",
            "start",
            "resource_id",
            name=op.f("uq_slot_alerts_person_id_start_resource_id"),
        ),
    )
    op.create_index(op.f("ix_slot_alerts_start"), "slot_alerts", ["start"], unique=False)
    op.create_table(
        "change_request_sections",
        sa.Column("change_request_id", sa.Uuid(), nullable=False),
        sa.Column("section_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["change_request_id"],
            ["change_requests.id"],
            name=op.f("fk_change_request_sections_change_request_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["section_id"],
            ["sections.id"],
            name=op.f("fk_change_request_sections_section_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "change_request_id", "section_id", name=op.f("pk_change_request_sections")
        ),
    )


def downgrade() -> None:
    op.drop_table("change_request_sections")
    op.drop_index(op.f("ix_slot_alerts_start"), table_name="slot_alerts")
    op.drop_table("slot_alerts")
    op.drop_index(op.f("ix_section_memberships_section_id"), table_name="section_memberships")
    op.drop_table("section_memberships")
    op.drop_index(op.f("ix_resource_blocks_series_id"), table_name="resource_blocks")
    op.drop_index(op.f("ix_resource_blocks_resource_id_end"), table_name="resource_blocks")
    op.drop_table("resource_blocks")
    op.drop_index(op.f("ix_refunds_next_attempt_at"), table_name="refunds")
    op.drop_table("refunds")
    op.drop_index(op.f("ix_queued_pushes_ref_id"), table_name="queued_pushes")
    op.drop_index(op.f("ix_queued_pushes_device_token"), table_name="queued_pushes")
    op.drop_table("queued_pushes")
    op.drop_index(op.f("ix_news_reads_post_id"), table_name="news_reads")
    op.drop_table("news_reads")
    op.drop_index(op.f("ix_event_registrations_person_id"), table_name="event_registrations")
    op.drop_index(
        op.f("ix_event_registrations_event_id_status_sequence_number"),
        table_name="event_registrations",
    )
    op.drop_table("event_registrations")
    op.drop_index(
        "uq_dues_membership_period",
        table_name="dues",
        postgresql_where=sa.text("reversed_payment_id IS NULL"),
    )
    op.drop_index(op.f("ix_dues_membership_id"), table_name="dues")
    op.drop_table("dues")
    op.drop_table("change_requests")
    op.drop_index(op.f("ix_bookings_resource_id_start"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_remind_at"),
        table_name="bookings",
        postgresql_where=sa.text("is_reminder_pending"),
    )
    op.drop_index(op.f("ix_bookings_person_id_start"), table_name="bookings")
    op.drop_index(
        op.f("ix_bookings_hold_expires_at"),
        table_name="bookings",
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.drop_table("bookings")
    op.drop_index(op.f("ix_resources_club_id"), table_name="resources")
    op.drop_table("resources")
    op.drop_index(
        "uq_payments_live_reference",
        table_name="payments",
        postgresql_where=sa.text("status NOT IN ('succeeded', 'cancelled')"),
    )
    op.drop_index(op.f("ix_payments_reference_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_person_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_payer_user_id"), table_name="payments")
    op.drop_index(op.f("ix_payments_next_attempt_at"), table_name="payments")
    op.drop_table("payments")
    op.drop_index(
        "ix_news_posts_unannounced",
        table_name="news_posts",
        postgresql_where=sa.text("NOT is_announced"),
    )
    op.drop_index(op.f("ix_news_posts_section_id"), table_name="news_posts")
    op.drop_index(op.f("ix_news_posts_club_id_published_at_id"), table_name="news_posts")
    op.drop_table("news_posts")
    op.drop_table("memberships")
    op.drop_index(op.f("ix_invitations_email"), table_name="invitations")
    op.drop_table("invitations")
    op.drop_index(op.f("ix_events_section_id"), table_name="events")
    op.drop_index(op.f("ix_events_club_id_end"), table_name="events")
    op.drop_table("events")
    op.drop_index(op.f("ix_documents_section_id"), table_name="documents")
    op.drop_index(op.f("ix_documents_club_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_table("sections")
    op.drop_table("receipt_counters")
    op.drop_index(op.f("ix_queued_emails_next_attempt_at"), table_name="queued_emails")
    op.drop_table("queued_emails")
    op.drop_index(op.f("ix_persons_manager_user_id_club_id"), table_name="persons")
    op.drop_index(op.f("ix_persons_club_id"), table_name="persons")
    op.drop_table("persons")
    op.drop_index(
        "uq_fee_plans_default", table_name="fee_plans", postgresql_where=sa.text("is_default")
    )
    op.drop_table("fee_plans")
    op.drop_table("calendar_feeds")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("unused_files")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_counters")
    op.drop_table("provider_events")
    op.drop_index(op.f("ix_provider_accounts_next_attempt_at"), table_name="provider_accounts")
    op.drop_table("provider_accounts")
    op.drop_table("clubs")
