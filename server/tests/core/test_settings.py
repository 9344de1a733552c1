import pytest
from sqlalchemy import make_url, text

from pennant.core.database import create_database_engine
from pennant.core.settings import DatabaseSettings, list_setting_errors
from pennant.integrations.mail import SmtpSettings


@pytest.mark.parametrize(
    ("name", "value", "expected_names"),
    [
        ("SMTP_HOST", "", ["SMTP_HOST"]),
        ("SMTP_PORT", "", []),
        ("SMTP_SENDER", "TC Example", ["SMTP_SENDER"]),
        ("SMTP_SENDER", "TC Grün-Weiß e.V. <board@example.org>", []),
        ("SMTP_PASSWORD", "Grüße2027", ["SMTP_PASSWORD"]),
    ],
)
def test_smtp_setting_is_checked_at_start_up(monkeypatch, name, value, expected_names):
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_SENDER", "board@example.org")
    monkeypatch.setenv(name, value)

    errors = list_setting_errors(SmtpSettings)

    assert [error.split()[0] for error in errors] == expected_names


async def test_engine_keeps_the_options_of_database_url(settings):
    url = make_url(settings.database_url).update_query_dict({"options": "-c search_path=clubs"})
    engine = create_database_engine(
        DatabaseSettings(database_url=url.render_as_string(hide_password=False))
    )

    async with engine.connect() as connection:
        search_path = await connection.scalar(text("SHOW search_path"))
    await engine.dispose()

    assert search_path == "clubs"
