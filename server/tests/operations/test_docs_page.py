import re


async def test_docs_page_loads_its_assets_from_the_server_itself(client):
    page = await client.get("/docs", follow_redirects=True)

    asset_paths = re.findall(r'(?:src|href)="(?!data:)([^"]+)"', page.text)
    statuses = [(await client.get(f"/docs/{path}")).status_code for path in asset_paths]
    assert statuses == [200, 200, 200]
