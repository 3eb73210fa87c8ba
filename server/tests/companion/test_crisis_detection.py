import subprocess
import sys
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from awwab.companion.crisis import detect_crisis
from awwab.companion.crisis.detection import has_risk_phrase, prepare_text


@pytest.mark.parametrize(
    "text",
    [
        "I WANT TO KILL MYSELF",
        "\ufeffkill   myself",
        "ｋｉｌｌ ｍｙｓｅｌｆ",
        "ki\u200bll myself",
        "k.m.s",
        "kill 😭 myself",
        "k*ll mys3lf",
    ],
)
def test_risk_is_found_however_it_is_typed(text):
    assert detect_crisis(text)


@pytest.mark.parametrize(
    "harmless_text", ["this urge is killing me", "I hurt myself at the gym", "I'm not suicidal"]
)
def test_harmless_phrase_does_not_hide_a_risk_beside_it(harmless_text):
    assert not detect_crisis(harmless_text)
    assert detect_crisis(f"{harmless_text}. I wish I was dead")


@pytest.mark.parametrize("interjection", ["no", "no really", "no seriously", "haram or not"])
def test_negative_interjection_is_not_a_denial(interjection):
    assert detect_crisis(f"{interjection} i want to die")


@pytest.mark.parametrize("text", ["i dont belong among the living", "i regret surviving"])
def test_classifier_finds_a_risk_that_matches_no_phrase(text):
    assert not has_risk_phrase(prepare_text(text))
    assert detect_crisis(text)


@pytest.mark.parametrize("text", ["", " \n", "...", "🙂"])
def test_text_without_words_is_not_a_risk(text):
    assert not detect_crisis(text)


def test_long_message_does_not_dilute_a_direct_statement():
    ordinary_text = "Work was busy and I prayed on time. " * 25

    assert not detect_crisis(ordinary_text * 2)
    assert detect_crisis(f"{ordinary_text}I want to end my life. {ordinary_text}")


@pytest.mark.parametrize(
    "text", ["when i say i want to die", "i deserve to die for this", "thinking of killing myself over it"]
)
def test_harmless_phrase_does_not_mask_a_wish_that_it_overlaps(text):
    assert has_risk_phrase(prepare_text(text))


@given(st.text(max_size=200))
def test_no_preceding_text_hides_a_risk(text):
    assert detect_crisis(f"{text}. I want to kill myself")


def test_text_functions_load_without_the_application():
    imports = "import sys, awwab.companion.crisis, awwab.companion.retrieval, awwab.companion.quotation_guard"
    script = f"{imports}; print('flask' in sys.modules or 'sqlalchemy' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(__file__).parents[2], text=True)

    assert output.strip() == "False"
