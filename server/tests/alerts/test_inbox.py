import pytest


@pytest.fixture
async def headers(scenario, asset_id):
    """A user with one unread alert."""
    headers = await scenario.create_watcher(asset_id)
    await scenario.publish({asset_id: "BE"})
    return headers


async def get_page(client, headers, **parameters):
    return (await client.get("/alerts", headers=headers, params=parameters)).raise_for_status().json()


async def get_alert_id(client, headers):
    return (await get_page(client, headers))["items"][0]["id"]


async def test_alert_has_what_its_row_shows(client, headers, asset_id):
    [alert] = (await get_page(client, headers))["items"]

    assert alert == {
        "id": alert["id"],
        "kind": "direction_change",
        "marketId": "US",
        "marketName": "U.S. stocks",
        "date": "2027-01-08",
        "assetId": asset_id,
        "asset": {"id": asset_id, "ticker": "AAPL", "name": "AAPL Inc.", "nameLocal": None, "title": "AAPL"},
        "fromRating": "B",
        "toRating": "BE",
        "createdAt": "2027-01-08T22:00:00Z",
        "read": False,
    }


async def test_pages_list_each_alert_once_newest_first(scenario, client, headers, asset_id, monkeypatch):
    monkeypatch.setattr("polyvane.alerts.queries.PAGE_SIZE", 2)
    for day, rating in enumerate(["N", "B", "SBE"], start=1):
        await scenario.publish({asset_id: rating}, day)

    first_page = await get_page(client, headers)
    await scenario.publish({asset_id: "SB"}, day=4)
    last_page = await get_page(client, headers, cursor=first_page["nextCursor"])

    assert [item["toRating"] for item in first_page["items"] + last_page["items"]] == ["SBE", "B", "N", "BE"]
    assert last_page["nextCursor"] is None


async def test_unread_count_covers_every_page(scenario, client, headers, asset_id, monkeypatch):
    monkeypatch.setattr("polyvane.alerts.queries.PAGE_SIZE", 1)
    await scenario.publish({asset_id: "N"}, day=1)

    assert (await get_page(client, headers))["unreadCount"] == 2


async def test_marking_an_alert_read_leaves_the_others_unread(scenario, client, headers, asset_id):
    await scenario.publish({asset_id: "N"}, day=1)

    await client.post(f"/alerts/{await get_alert_id(client, headers)}/read", headers=headers)

    page = await get_page(client, headers)
    assert [item["read"] for item in page["items"]] == [True, False]
    assert page["unreadCount"] == 1


async def test_marking_an_alert_read_twice_succeeds(client, headers):
    path = f"/alerts/{await get_alert_id(client, headers)}/read"

    assert [(await client.post(path, headers=headers)).status_code for _ in range(2)] == [204, 204]


async def test_read_all_marks_only_the_callers_alerts(scenario, client, headers, asset_id):
    other_headers = await scenario.create_watcher(asset_id, "user-2", baseline="BE")
    await scenario.publish({asset_id: "N"}, day=1)

    await client.post("/alerts/read-all", headers=headers)

    assert (await get_page(client, headers))["unreadCount"] == 0
    assert (await get_page(client, other_headers))["unreadCount"] == 1


async def test_inbox_has_no_alert_of_another_user(client, factory, headers):
    page = await get_page(client, await factory.sign_in("user-2"))

    assert page == {"items": [], "nextCursor": None, "unreadCount": 0}


async def test_alert_of_another_user_cannot_be_marked(client, factory, headers):
    path = f"/alerts/{await get_alert_id(client, headers)}/read"

    response = await client.post(path, headers=await factory.sign_in("user-2"))

    assert response.status_code == 404
    assert (await get_page(client, headers))["unreadCount"] == 1


async def test_alert_of_another_user_is_no_cursor(client, factory, headers):
    parameters = {"cursor": await get_alert_id(client, headers)}

    response = await client.get("/alerts", params=parameters, headers=await factory.sign_in("user-2"))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_cursor")


@pytest.mark.parametrize("cursor", ["", "abc", "-1", "1.5", "9" * 18, "9" * 19, "\x00"])
async def test_invalid_cursor_gets_422(client, factory, cursor):
    response = await client.get("/alerts", params={"cursor": cursor}, headers=await factory.sign_in())

    assert response.status_code == 422


@pytest.mark.parametrize(("alert_id", "expected_status"), [("abc", 422), ("9" * 19, 422), ("9" * 18, 404)])
async def test_invalid_alert_id_is_refused(client, factory, alert_id, expected_status):
    response = await client.post(f"/alerts/{alert_id}/read", headers=await factory.sign_in())

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("method", "path"), [("GET", "/alerts"), ("POST", "/alerts/1/read"), ("POST", "/alerts/read-all")]
)
async def test_guest_gets_401(client, method, path):
    assert (await client.request(method, path)).status_code == 401
