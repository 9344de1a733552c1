import uvicorn

from pennant.core.logs import LOG_CONFIG
from pennant.notifications.websocket import MAX_SOCKET_MESSAGE_BYTES

DEFAULT_TRUSTED_PROXIES = "127.0.0.1"
# Longer than the 60 s for which common reverse proxies keep an idle connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 20
# A worker answers no health check while it imports its modules.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 60


def run_uvicorn(
    app_factory: str,
    host: str,
    port: int,
    workers: int,
    trusted_proxies: str = DEFAULT_TRUSTED_PROXIES,
) -> None:
    """Serve the app that `app_factory`, written as `module:function`, returns."""
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=trusted_proxies,
        log_config=LOG_CONFIG,
        access_log=False,
        server_header=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # Compression would cost more memory per socket than its short messages save.
        ws_per_message_deflate=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
    )
