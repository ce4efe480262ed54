import re

import pytest

from tests.support.api import CONTACT_ADDRESS, PUBLIC_URL

PATHS = ["/terms", "/privacy", "/account-deletion"]


@pytest.mark.parametrize("path", PATHS)
async def test_page_is_public_and_gives_the_configured_contact(client, path):
    assert f'href="mailto:{CONTACT_ADDRESS}"' in (await client.get(path)).text


@pytest.mark.parametrize("path", PATHS)
async def test_page_links_to_exactly_the_legal_pages_on_this_server(client, path):
    page = await client.get(path)

    urls = {str(page.url.join(link)) for link in re.findall(r'href="([^":]+)"', page.text)}

    assert urls == {f"{PUBLIC_URL}{path}" for path in PATHS}
