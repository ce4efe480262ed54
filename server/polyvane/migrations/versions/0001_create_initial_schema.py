"""Create initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "authorization_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("authorization_codes_pkey")),
    )
    op.create_table(
        "markets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("timezone", sa.Text(), nullable=False),
        sa.Column("close_time", sa.Time(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("active", sa.Boolean(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("revision", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("markets_pkey")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("client_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("wrong_try_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("is_used", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_codes_pkey")),
    )
    op.create_index(op.f("sign_in_codes_client_hash_index"), "sign_in_codes", ["client_hash"], unique=False)
    op.create_index(op.f("sign_in_codes_user_id_index"), "sign_in_codes", ["user_id"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("disclaimer_accepted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("push_enabled", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("digest_enabled", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("watchlist_version", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "billing_account_token", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("users_pkey")),
        sa.UniqueConstraint("billing_account_token", name=op.f("users_billing_account_token_key")),
    )
    op.create_table(
        "analysis_runs",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("market_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "queued",
                "running",
                "done",
                "partial",
                "failed",
                name="runstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column(
            "attempted_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False
        ),
        sa.Column("is_complete", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column(
            "skipped_asset_counts",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("finished_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["market_id"], ["markets.id"], name=op.f("analysis_runs_market_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("analysis_runs_pkey")),
        sa.UniqueConstraint("market_id", "date", name=op.f("analysis_runs_market_id_date_key")),
    )
    op.create_table(
        "assets",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("market_id", sa.Text(), nullable=False),
        sa.Column("symbol", sa.Text(), nullable=False),
        sa.Column("ticker", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("name_local", sa.Text(), nullable=True),
        sa.Column("coin", sa.Text(), nullable=True),
        sa.Column("listed", sa.Boolean(), server_default=sa.text("true"), nullable=False),
        sa.Column("last_close", sa.Double(), nullable=True),
        sa.Column("last_close_date", sa.Date(), nullable=True),
        sa.Column("change_pct", sa.Double(), nullable=True),
        sa.Column("traded_value", sa.Double(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(["market_id"], ["markets.id"], name=op.f("assets_market_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("assets_pkey")),
        sa.UniqueConstraint("market_id", "symbol", name=op.f("assets_market_id_symbol_key")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("sessions_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("sessions_pkey")),
    )
    op.create_index(op.f("sessions_user_id_index"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "subscriptions",
        sa.Column(
            "store",
            sa.Enum("app_store", "play_store", name="store", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("is_test", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.Column("period_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_replaced", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.Column("refresh_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("subscriptions_user_id_fkey"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("store", "purchase_id", name=op.f("subscriptions_pkey")),
    )
    op.create_index(op.f("subscriptions_refresh_at_index"), "subscriptions", ["refresh_at"], unique=False)
    op.create_index(op.f("subscriptions_user_id_index"), "subscriptions", ["user_id"], unique=False)
    op.create_table(
        "alerts",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("run_id", sa.BigInteger(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum("direction_change", "results_ready", name="alertkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "from_rating",
            sa.Enum("SB", "B", "N", "BE", "SBE", name="rating", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column(
            "to_rating",
            sa.Enum("SB", "B", "N", "BE", "SBE", name="rating", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read", sa.Boolean(), server_default=sa.text("false"), nullable=False),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("alerts_asset_id_fkey")),
        sa.ForeignKeyConstraint(["run_id"], ["analysis_runs.id"], name=op.f("alerts_run_id_fkey")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("alerts_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("alerts_pkey")),
        sa.UniqueConstraint(
            "user_id",
            "run_id",
            "asset_id",
            name=op.f("alerts_user_id_run_id_asset_id_key"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("alerts_user_id_created_at_id_index"), "alerts", ["user_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "asset_analyses",
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("run_id", sa.BigInteger(), nullable=False),
        sa.Column("ai_opinion", sa.Integer(), nullable=False),
        sa.Column(
            "rating",
            sa.Enum("SB", "B", "N", "BE", "SBE", name="rating", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("volume_index", sa.Integer(), nullable=False),
        sa.Column("trend_index", sa.Integer(), nullable=False),
        sa.Column("volatility_index", sa.Integer(), nullable=False),
        sa.Column("models_ok", sa.Integer(), nullable=False),
        sa.Column("change_pct", sa.Double(), nullable=False),
        sa.Column("is_core", sa.Boolean(), nullable=False),
        sa.Column("analysed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("asset_analyses_asset_id_fkey")),
        sa.ForeignKeyConstraint(["run_id"], ["analysis_runs.id"], name=op.f("asset_analyses_run_id_fkey")),
        sa.PrimaryKeyConstraint("asset_id", "date", name=op.f("asset_analyses_pkey")),
    )
    op.create_index(op.f("asset_analyses_run_id_index"), "asset_analyses", ["run_id"], unique=False)
    op.create_table(
        "candles",
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("open", sa.Double(), nullable=False),
        sa.Column("high", sa.Double(), nullable=False),
        sa.Column("low", sa.Double(), nullable=False),
        sa.Column("close", sa.Double(), nullable=False),
        sa.Column("volume", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("candles_asset_id_fkey")),
        sa.PrimaryKeyConstraint("asset_id", "date", name=op.f("candles_pkey")),
    )
    op.create_table(
        "devices",
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("devices_session_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("devices_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("push_token", name=op.f("devices_pkey")),
    )
    op.create_index(op.f("devices_session_id_index"), "devices", ["session_id"], unique=False)
    op.create_index(op.f("devices_user_id_index"), "devices", ["user_id"], unique=False)
    op.create_table(
        "market_indices",
        sa.Column("market_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("run_id", sa.BigInteger(), nullable=False),
        sa.Column("fear_greed", sa.Integer(), nullable=False),
        sa.Column("ai_opinion", sa.Integer(), nullable=False),
        sa.Column("volume_index", sa.Integer(), nullable=False),
        sa.Column("trend_index", sa.Integer(), nullable=False),
        sa.Column("volatility_index", sa.Integer(), nullable=False),
        sa.Column("analysed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["market_id"], ["markets.id"], name=op.f("market_indices_market_id_fkey")),
        sa.ForeignKeyConstraint(["run_id"], ["analysis_runs.id"], name=op.f("market_indices_run_id_fkey")),
        sa.PrimaryKeyConstraint("market_id", "date", name=op.f("market_indices_pkey")),
    )
    op.create_table(
        "model_opinions",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("run_id", sa.BigInteger(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("model_name", sa.Text(), nullable=False),
        sa.Column("model_id", sa.Text(), nullable=False),
        sa.Column("prompt_version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("ok", "failed", name="opinionstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "rating",
            sa.Enum("SB", "B", "N", "BE", "SBE", name="rating", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("confidence", sa.Integer(), nullable=True),
        sa.Column("rationale", sa.Text(), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("prompt_token_count", sa.Integer(), nullable=True),
        sa.Column("completion_token_count", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("model_opinions_asset_id_fkey")),
        sa.ForeignKeyConstraint(["run_id"], ["analysis_runs.id"], name=op.f("model_opinions_run_id_fkey")),
        sa.PrimaryKeyConstraint("id", name=op.f("model_opinions_pkey")),
        sa.UniqueConstraint(
            "run_id", "asset_id", "model_name", name=op.f("model_opinions_run_id_asset_id_model_name_key")
        ),
    )
    op.create_table(
        "watch_items",
        sa.Column("user_id", sa.Text(), nullable=False),
        sa.Column("asset_id", sa.Text(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("alert_on", sa.Boolean(), nullable=False),
        sa.Column(
            "last_notified_rating",
            sa.Enum("SB", "B", "N", "BE", "SBE", name="rating", native_enum=False, length=32),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["asset_id"], ["assets.id"], name=op.f("watch_items_asset_id_fkey")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("watch_items_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "asset_id", name=op.f("watch_items_pkey")),
    )
    op.create_index(op.f("watch_items_asset_id_index"), "watch_items", ["asset_id"], unique=False)
    op.create_table(
        "queued_pushes",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("alert_id", sa.BigInteger(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="platform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("attempt_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["alert_id"], ["alerts.id"], name=op.f("queued_pushes_alert_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["push_token"],
            ["devices.push_token"],
            name=op.f("queued_pushes_push_token_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("queued_pushes_pkey")),
    )
    op.create_index(op.f("queued_pushes_alert_id_index"), "queued_pushes", ["alert_id"], unique=False)
    op.create_index(
        op.f("queued_pushes_platform_next_attempt_at_index"),
        "queued_pushes",
        ["platform", "next_attempt_at"],
        unique=False,
    )
    op.create_index(op.f("queued_pushes_push_token_index"), "queued_pushes", ["push_token"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("queued_pushes_push_token_index"), table_name="queued_pushes")
    op.drop_index(op.f("queued_pushes_platform_next_attempt_at_index"), table_name="queued_pushes")
    op.drop_index(op.f("queued_pushes_alert_id_index"), table_name="queued_pushes")
    op.drop_table("queued_pushes")
    op.drop_index(op.f("watch_items_asset_id_index"), table_name="watch_items")
    op.drop_table("watch_items")
    op.drop_table("model_opinions")
    op.drop_table("market_indices")
    op.drop_index(op.f("devices_user_id_index"), table_name="devices")
    op.drop_index(op.f("devices_session_id_index"), table_name="devices")
    op.drop_table("devices")
    op.drop_table("candles")
    op.drop_index(op.f("asset_analyses_run_id_index"), table_name="asset_analyses")
    op.drop_table("asset_analyses")
    op.drop_index(op.f("alerts_user_id_created_at_id_index"), table_name="alerts")
    op.drop_table("alerts")
    op.drop_index(op.f("subscriptions_user_id_index"), table_name="subscriptions")
    op.drop_index(op.f("subscriptions_refresh_at_index"), table_name="subscriptions")
    op.drop_table("subscriptions")
    op.drop_index(op.f("sessions_user_id_index"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("assets")
    op.drop_table("analysis_runs")
    op.drop_table("users")
    op.drop_index(op.f("sign_in_codes_user_id_index"), table_name="sign_in_codes")
    op.drop_index(op.f("sign_in_codes_client_hash_index"), table_name="sign_in_codes")
    op.drop_table("sign_in_codes")
    op.drop_table("markets")
    op.drop_table("authorization_codes")
