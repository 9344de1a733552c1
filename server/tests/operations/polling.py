import asyncio

TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(get_result):
    """Await `get_result()` until it is truthy, and return that result."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            if result := await get_result():
                return result
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
