import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from polyvane.opinions.parsing import Opinion, UnusableReplyError, parse_opinion
from polyvane.ratings import Rating
from tests.opinions.stand_ins import build_content

ANSWER = build_content("BE", 62, "Lower highs.")
DRAFT = build_content("SB", 95)


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(ANSWER, id="bare object"),
        pytest.param(f"```json\n{ANSWER}\n```", id="code fence"),
        pytest.param(f'Support at [98, 99] is {{weak}} {{"broken. {ANSWER} Thanks.', id="prose"),
        pytest.param(f"<think>{DRAFT}</think>{ANSWER}", id="draft in a think block"),
        pytest.param(f"{DRAFT}</think>{ANSWER}", id="closing think tag only"),
        pytest.param(f"[{ANSWER}]", id="array"),
        pytest.param(f'{{"outlook": {ANSWER}}}', id="wrapper object"),
        pytest.param(f"{ANSWER}\n{ANSWER}", id="repeated object"),
        pytest.param('{"Rating": "BE", "Confidence": 62, "Rationale": "Lower\nhighs."}', id="lax JSON"),
    ],
)
def test_the_opinion_is_found_in(content):
    assert parse_opinion(content) == Opinion(Rating.BEARISH, 62, "Lower highs.")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param("", id="empty"),
        pytest.param("I cannot give financial advice.", id="refusal"),
        pytest.param(f"<think>{DRAFT}", id="unclosed think block"),
        pytest.param(f"{DRAFT} {ANSWER}", id="objects that disagree"),
        pytest.param(ANSWER[:-5], id="truncated object"),
        pytest.param(build_content(rating="HOLD"), id="unknown rating"),
        pytest.param(build_content(rating=["B"]), id="rating that is not text"),
        pytest.param(build_content(rationale=" \x00 "), id="blank rationale"),
        pytest.param(build_content(rationale=None), id="null rationale"),
        pytest.param('{"a":' * 200_000, id="deep nesting"),
    ],
)
def test_a_reply_is_unusable_when_it_is(content):
    with pytest.raises(UnusableReplyError):
        parse_opinion(content)


@pytest.mark.parametrize(
    ("name", "expected"), [("sbe", "SBE"), ("Strong Bearish", "SBE"), ("STRONG_BULLISH", "SB")]
)
def test_a_rating_can_be_a_code_or_a_label_in_any_case(name, expected):
    assert parse_opinion(build_content(rating=name)).rating == expected


def test_a_rating_named_in_the_rationale_is_ignored():
    assert parse_opinion(build_content("N", rationale="Far from Strong Bearish.")).rating == "N"


@pytest.mark.parametrize(
    ("confidence", "expected"),
    [(0, 0), (1, 1), (100, 100), ("64", 64), ("64%", 64), (0.64, 64), (0.285, 29), (1.0, 100), (72.5, 73)],
)
def test_confidence_is_read_as_a_whole_percentage(confidence, expected):
    assert parse_opinion(build_content(confidence=confidence)).confidence == expected


@pytest.mark.parametrize("confidence", [101, -1, "55-65", "high", True, None, [70], float("nan")])
def test_confidence_must_be_one_number_from_0_to_100(confidence):
    with pytest.raises(UnusableReplyError, match="confidence"):
        parse_opinion(build_content(confidence=confidence))


def test_a_rationale_loses_its_control_characters():
    opinion = parse_opinion(build_content(rationale="Up\x00 2%\x1b.\r\n\tThen \u202eflat\ud800."))
    assert opinion.rationale == "Up 2%. Then flat."


def test_a_rationale_of_600_characters_is_kept():
    assert parse_opinion(build_content(rationale="x" * 600)).rationale == "x" * 600


def test_a_longer_rationale_is_shortened_at_a_word():
    assert (
        parse_opinion(build_content(rationale="rising " * 100)).rationale == " ".join(["rising"] * 85) + "…"
    )


@given(st.sampled_from(Rating), st.integers(0, 100), st.text(), st.integers(1, 200))
def test_any_valid_object_gives_its_values_and_a_storable_rationale(rating, confidence, text, repeat_count):
    opinion = parse_opinion(build_content(rating, confidence, f"Up {text.replace('{', '')}" * repeat_count))
    assert (opinion.rating, opinion.confidence) == (rating, confidence)
    assert 0 < len(opinion.rationale) <= 600
    assert b"\x00" not in opinion.rationale.encode()


@given(st.integers(0, len(ANSWER)), st.integers(0, 8), st.text(max_size=8))
def test_a_damaged_reply_is_either_in_range_or_unusable(index, removed_count, inserted_text):
    with contextlib.suppress(UnusableReplyError):
        opinion = parse_opinion(ANSWER[:index] + inserted_text + ANSWER[index + removed_count :])
        assert 0 <= opinion.confidence <= 100
