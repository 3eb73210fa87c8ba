"""The cases are model-labelled, one post per line. Do not tune the detectors on the holdout files."""

from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from awwab.community.post_filter import contains_contact_details

CASES_DIRECTORY = Path(__file__).parent / "cases"
CONTACT_DETAILS = ["example.org", "t.me/example", "07700 900321", "user@example.com", "@example_user"]


def read_cases(name):
    return (CASES_DIRECTORY / f"{name}.txt").read_text(encoding="utf-8").splitlines()


@pytest.mark.parametrize(("name", "expected"), [("tuning-rejected", True), ("tuning-accepted", False)])
def test_every_tuning_case_is_classified_correctly(name, expected):
    assert [text for text in read_cases(name) if contains_contact_details(text) != expected] == []


@pytest.mark.parametrize(
    ("name", "expected", "minimum_rate"),
    [("holdout-rejected", True, 0.96), ("holdout-accepted", False, 0.98)],
)
def test_holdout_cases_meet_the_target_rate(name, expected, minimum_rate):
    results = [contains_contact_details(text) for text in read_cases(name)]

    assert results.count(expected) / len(results) >= minimum_rate


@given(st.sampled_from(CONTACT_DETAILS), st.sampled_from("\u200b\u200c\u200d\u2060\ufeff\u00ad\u0301"))
def test_invisible_and_combining_characters_hide_nothing(detail, character):
    assert contains_contact_details(character.join(detail))


@given(st.sampled_from(read_cases("tuning-accepted")), st.sampled_from(CONTACT_DETAILS))
def test_ordinary_text_around_a_contact_detail_hides_nothing(text, detail):
    assert contains_contact_details(f"{text} {detail} {text}")


@given(
    st.lists(st.tuples(st.integers(1, 114), st.integers(1, 286)), min_size=1), st.sampled_from([" ", ", "])
)
def test_any_list_of_verse_references_is_accepted(references, separator):
    assert not contains_contact_details(separator.join(f"{surah}:{ayah}" for surah, ayah in references))
