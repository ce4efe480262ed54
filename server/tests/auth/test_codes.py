import asyncio
from collections import Counter

import pytest

from polyvane.auth.codes import parse_code
from polyvane.auth.mail import MailUnavailableError
from tests.auth.sign_in_flow import find_form, get_wrong_code


async def submit_wrong_codes(flow, page, try_count):
    wrong_code = get_wrong_code(flow.get_mailed_code())
    return await asyncio.gather(*(flow.submit(page, "code", wrong_code) for _ in range(try_count)))


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("012345", "012345"),
        (" 012 345\n", "012345"),
        ("\uff10\uff11\uff12\uff13\uff14\uff15", "012345"),
        ("12345", None),
        ("1234567", None),
    ],
)
def test_code_is_six_digits_however_it_is_typed(text, expected_code):
    assert parse_code(text) == expected_code


async def test_wrong_code_keeps_the_form_and_says_so(flow):
    page = await flow.request_code()

    [response] = await submit_wrong_codes(flow, page, 1)

    assert "That code isn’t right" in response.text
    assert find_form(response, "code")


async def test_code_works_after_four_wrong_tries(flow):
    page = await flow.request_code()
    await submit_wrong_codes(flow, page, 4)

    assert (await flow.submit(page, "code", flow.get_mailed_code())).status_code == 303


async def test_code_ends_after_five_wrong_tries(flow):
    page = await flow.request_code()
    await submit_wrong_codes(flow, page, 5)

    response = await flow.submit(page, "code", flow.get_mailed_code())

    assert response.status_code == 429
    assert "Too many wrong tries" in response.text


async def test_concurrent_wrong_tries_are_all_counted(flow):
    page = await flow.request_code()

    responses = await submit_wrong_codes(flow, page, 12)

    assert Counter(response.status_code for response in responses) == {422: 4, 429: 8}


async def test_incomplete_code_is_not_counted_as_a_try(flow):
    page = await flow.request_code()
    for _ in range(5):
        await flow.submit(page, "code", "123")

    assert (await flow.submit(page, "code", flow.get_mailed_code())).status_code == 303


async def test_code_works_once_under_concurrent_requests(flow):
    page = await flow.request_code()

    responses = await asyncio.gather(*(flow.submit(page, "code", flow.get_mailed_code()) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [303, 422, 422, 422]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 303), (600, 422)])
async def test_code_lasts_ten_minutes(flow, clock, elapsed_seconds, expected_status):
    page = await flow.request_code()
    clock.advance(seconds=elapsed_seconds)

    assert (await flow.submit(page, "code", flow.get_mailed_code())).status_code == expected_status


async def test_expired_code_page_sends_a_code_that_works(flow, clock):
    page = await flow.request_code()
    clock.advance(minutes=10)
    expired_page = await flow.submit(page, "code", flow.get_mailed_code())

    new_page = await flow.resend_code(expired_page)

    assert "This code has expired" in expired_page.text
    assert (await flow.submit(new_page, "code", flow.get_mailed_code())).status_code == 303


async def test_resend_ends_the_earlier_code(flow):
    page = await flow.request_code()
    earlier_code = flow.get_mailed_code()

    page = await flow.resend_code(page)

    assert (await flow.submit(page, "code", earlier_code)).status_code == 422


async def test_code_of_one_address_does_not_sign_in_another(flow):
    await flow.request_code("first@example.com")
    second_page = await flow.request_code("second@example.com")

    response = await flow.submit(second_page, "code", flow.get_mailed_code("first@example.com"))

    assert response.status_code == 422


async def test_another_sign_in_request_cannot_use_up_the_tries(flow):
    page = await flow.request_code()
    code = flow.get_mailed_code()
    other_page = await flow.request_code(codeChallenge="A" * 43)
    await submit_wrong_codes(flow, other_page, 5)

    assert (await flow.submit(page, "code", code)).status_code == 303


async def test_code_does_not_work_before_its_mail_is_accepted(flow, mailer):
    page = await flow.request_code()
    statuses = []

    async def submit_code_then_fail(address, code):
        statuses.append((await flow.submit(page, "code", code)).status_code)
        raise MailUnavailableError

    mailer.send_sign_in_code = submit_code_then_fail
    await flow.resend_code(page)

    assert statuses == [422]
