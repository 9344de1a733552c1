import asyncio
import hmac
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

from pennant.core.settings import Settings

# OWASP's Argon2id parameters (19 MiB, 2 passes, 1 lane), with twice the passes.
password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=4, argon2__parallelism=1
)
# Each running hash takes memory_cost, so max_workers bounds the worker's memory.
password_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(password_executor, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, passlib verifies a dummy hash, so timing reveals no account."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        password_executor, password_context.verify, password, password_hash
    )


def compute_keyed_hash(settings: Settings, *parts: str) -> str:
    """Hash a low-entropy value so that it cannot be recovered from the database alone."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\x00".join(parts).encode(), "sha256").hex()
