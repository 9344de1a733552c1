"""The interactive page at /docs, on which a board manages its club.

The page handles a board's tokens, so it loads no script from another origin: static/ holds an
unmodified copy of Swagger UI from the npm package swagger-ui-dist.
"""

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

API_DESCRIPTION = """
**For a club's board.** Open a route, fill in its fields and press *Execute*.

1. Under *Sign-in*, send your e-mail address to `/auth/code/request`.
2. Send the address and the code from the e-mail to `/auth/code/verify`.
3. You are now signed in until you close or reload this page. The routes that start with *Board*
   manage your club; their `club_id` is filled in for you.
"""


def mount_docs_page(app: FastAPI) -> None:
    app.mount("/docs", StaticFiles(packages=[(__package__, "static")], html=True))
